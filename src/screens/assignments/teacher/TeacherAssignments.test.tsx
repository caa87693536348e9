import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../../services/subscription';
import { TeacherAssignments } from './TeacherAssignments';

const mockNavigation = { navigate: jest.fn() };
jest.mock('../../../hooks/useMainNavigation', () => ({ useMainNavigation: () => mockNavigation }));

const BATCHES = [
  { id: 'morning', name: 'Morning' },
  { id: 'evening', name: 'Evening' },
];

it('starts a new assignment in the selected batch', async () => {
  await renderWithServices(<TeacherAssignments />, {
    profile: { role: 'teacher', batchIds: ['morning', 'evening'] },
    services: {
      batches: { subscribeToBatches: () => createConstantSubscription(BATCHES) },
      assignments: { subscribeToAssignments: () => createConstantSubscription([]) },
    },
  });

  fireEvent.press(screen.getByRole('radio', { name: 'Evening' }));
  fireEvent.press((await screen.findAllByRole('button', { name: 'New assignment' }))[0]);

  expect(mockNavigation.navigate).toHaveBeenCalledWith('NewAssignment', { batchId: 'evening' });
});
