import { getFeedItemRoute } from './getFeedItemRoute';

it.each([
  ['class_live', 'ClassDetail', 'sessionId'],
  ['test_published', 'TestInstructions', 'testId'],
  ['test_regraded', 'Result', 'testId'],
  ['material_added', 'MaterialViewer', 'materialId'],
  ['assignment_graded', 'Assignment', 'assignmentId'],
  ['doubt_answered', 'Doubt', 'doubtId'],
  ['announcement_posted', 'Announcement', 'announcementId'],
  ['message_received', 'ChatThread', 'threadId'],
  ['payment_failed', 'Invoice', 'invoiceId'],
])('opens %s in %s, with refId as %s', (kind, name, parameterName) => {
  expect(getFeedItemRoute({ kind, refId: 'id' })).toMatchObject({
    name,
    params: { [parameterName]: 'id' },
  });
});

it("opens the ward's result for a parent", () => {
  expect(getFeedItemRoute({ kind: 'ranks_published', refId: 'mock', studentId: 'asha' })).toEqual({
    name: 'Result',
    params: { testId: 'mock', studentId: 'asha' },
  });
});
