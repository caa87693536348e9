import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { StudentHomeScreen } from './StudentHomeScreen';

jest.mock('../notifications/NotificationBell', () => ({ NotificationBell: () => null }));

it('says once that the app has started offline', async () => {
  await renderWithServices(<StudentHomeScreen />, { isOnline: false });
  expect(screen.getAllByText("You're offline")).toHaveLength(1);
});
