import { HOUR_MS } from '@lamplight/domain';
import { act, screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { buildAssignment, buildSubmission } from '../../../tests/support/studyFactory';
import { createConstantSubscription } from '../../services/subscription';
import { createUserOutbox } from '../../store/outbox';
import { submissionSender } from '../../store/outbox/studySenders';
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

it('says that queued pages have not been sent', async () => {
  const assignment = buildAssignment();
  const { scope } = await renderRows(() => [{ ...assignment, submission: null }]);
  const payload = {
    assignmentId: assignment.id,
    batchId: assignment.batchId,
    title: assignment.title,
  };
  act(() => {
    scope
      .getInstance(createUserOutbox)
      .enqueue(submissionSender, { queueId: assignment.id, payload });
  });
  expect(screen.getByText(/Your pages haven't been sent yet/)).toBeVisible();
});

it('leaves out a submitted assignment', async () => {
  await renderRows(() => [SUBMITTED]);
  expect(screen.getByText('No assignments due')).toBeVisible();
});

it('does not claim that nothing is due when its read was truncated', async () => {
  await renderRows(maxCount => Array(maxCount).fill(SUBMITTED));
  expect(screen.getByText('See your assignments')).toBeVisible();
});
