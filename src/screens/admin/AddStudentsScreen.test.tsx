import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../services/subscription';
import { AddStudentsScreen } from './AddStudentsScreen';

it('does not offer to enrol a search result who is in the batch', async () => {
  const contact = { id: 'zoya', name: 'Zoya Khan', role: 'student', email: 'zoya@example.com' };
  const people = {
    subscribeToUnenrolledStudents: () => createConstantSubscription([]),
    subscribeToSearch: () => createConstantSubscription([contact]),
  };
  const users = { subscribeToProfile: () => createConstantSubscription({ batchIds: ['morning'] }) };
  const params = { batchId: 'morning', batchName: 'Morning' };
  await renderWithServices(<AddStudentsScreen route={{ params }} />, {
    services: { people, users },
    profile: { role: 'admin' },
  });

  fireEvent.changeText(screen.getByLabelText('Search name, phone or email'), 'zoya');

  expect(await screen.findByText('Enrolled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Enrol Zoya Khan' })).toBeNull();
});
