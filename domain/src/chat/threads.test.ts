import { getThreadId, parseThreadId } from './threads';

const PARTICIPANTS = { parentId: 'parent_1', teacherId: '_teacher_2' };

it.each([
  ['parent', PARTICIPANTS.parentId],
  ['teacher', PARTICIPANTS.teacherId],
] as const)('parses a thread ID for the %s when user IDs contain underscores', (role, userId) => {
  expect(parseThreadId(getThreadId(PARTICIPANTS), userId, role)).toEqual(PARTICIPANTS);
});
