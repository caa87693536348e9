import { HOUR_MS } from '@lamplight/domain';
import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { buildAssignment, buildSubmission } from '../../../tests/support/studyFactory';
import { createConstantSubscription } from '../../services/subscription';
import { DueAssignmentRows } from './DueAssignmentRows';

const SUBMITTED = { ...buildAssignment(), submission: buildSubmission() };

function renderRows(getItems) {
  return renderWithServices(<DueAssignmentRows />, {
    services: {
      assignments: {
        subscribeToStudentAssignments: (_studentId, _filter, maxCount) =>
          createConstantSubscription(getItems(maxCount)),
      },
    },
  });
}

it('says that an unsubmitted assignment is overdue', async () => {
  await renderRows(() => [
    { ...buildAssignment({ dueAt: Date.now() - HOUR_MS }), submission: null },
  ]);
  expect(screen.getByRole('button', { name: /^Care plan, Was due/ })).toBeVisible();
});

it('leaves out a submitted assignment', async () => {
  await renderRows(() => [SUBMITTED]);
  expect(screen.getByText('No assignments due')).toBeVisible();
});

it('does not claim that nothing is due when its read was truncated', async () => {
  await renderRows(maxCount => Array(maxCount).fill(SUBMITTED));
  expect(screen.getByText('See your assignments')).toBeVisible();
});
