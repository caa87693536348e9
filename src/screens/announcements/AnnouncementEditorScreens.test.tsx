import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { EditAnnouncementScreen } from './AnnouncementEditorScreens';

it('offers no form for a deleted announcement, which a save would post again', async () => {
  const route = { params: { announcementId: 'revision' } };
  await renderWithServices(<EditAnnouncementScreen route={route} />, {
    services: {
      announcements: { subscribeToAnnouncement: () => createConstantSubscription(null) },
    },
  });
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
