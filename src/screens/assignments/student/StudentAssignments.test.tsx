import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { buildAssignment, buildSubmission } from '../../../../tests/support/studyFactory';
import { createConstantSubscription } from '../../../services/subscription';
import { StudentAssignments } from './StudentAssignments';

const ASSIGNMENTS = [
  ...Array.from({ length: 45 }, (_, index) => ({
    ...buildAssignment({ id: `done-${index}` }),
    submission: buildSubmission(),
  })),
  { ...buildAssignment({ title: 'Forgotten chart' }), submission: null },
];

async function renderList() {
  const subscribeToStudentAssignments = jest.fn((_studentId, _filter, maxCount) =>
    createConstantSubscription(ASSIGNMENTS.slice(0, maxCount)),
  );
  await renderWithServices(<StudentAssignments />, {
    services: { assignments: { subscribeToStudentAssignments } },
  });
  return subscribeToStudentAssignments;
}

it('reads one page, also when it has no pending assignment', async () => {
  const subscribe = await renderList();
  await screen.findByText('Nothing to do');
  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('finds an older pending assignment on request', async () => {
  await renderList();
  fireEvent.press(await screen.findByRole('button', { name: 'Show older assignments' }));
  expect(await screen.findByText('Forgotten chart')).toBeOnTheScreen();
});
