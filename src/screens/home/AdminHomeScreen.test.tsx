import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { AdminHomeScreen } from './AdminHomeScreen';

jest.mock('../notifications/NotificationBell', () => ({ NotificationBell: () => null }));

it('says once that the app has started offline', async () => {
  await renderWithServices(<AdminHomeScreen />, { isOnline: false, profile: { role: 'admin' } });
  expect(screen.getAllByText("You're offline")).toHaveLength(1);
});
