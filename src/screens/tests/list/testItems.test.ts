import type { Attempt, Enrolment, Test } from '@lamplight/domain';
import { createTestItems, joinTestRecords, selectDueItems } from './testItems';

const NOW = 100;

function buildTest(id: string, opensAt: number, closesAt: number) {
  return { id, batchId: 'morning', opensAt, closesAt, status: 'published' } as Test;
}

function buildAttempt(testId: string, closesAt = 0) {
  return { testId, closesAt, deadline: 150, answers: {} } as Attempt;
}

function listItems(tests: Test[], finalized: Attempt[], inProgress: Attempt[] = []) {
  const items = createTestItems(joinTestRecords(tests, finalized), inProgress, NOW);
  return items.map(({ id, kind }) => `${id} ${kind}`);
}

it('orders tests by urgency, then past tests from the latest', () => {
  const tests = [
    buildTest('old', 0, 10),
    buildTest('recent', 0, 50),
    buildTest('future', 120, 130),
    buildTest('closesLater', 0, 300),
    buildTest('closesSoon', 0, 200),
    buildTest('started', 0, 400),
  ];
  expect(listItems(tests, [buildAttempt('old')], [buildAttempt('started')])).toEqual([
    'started inProgress',
    'closesSoon open',
    'closesLater open',
    'future upcoming',
    'recent missed',
    'old done',
  ]);
});

it('does not call a test missed that closed before the enrolment', () => {
  const tests = [buildTest('earlier', 0, 10), buildTest('later', 0, 50)];
  const records = joinTestRecords(tests, [], [{ batchId: 'morning', enrolledAt: 20 } as Enrolment]);
  expect(createTestItems(records, [], NOW)).toMatchObject([
    { id: 'later', kind: 'missed' },
    { id: 'earlier', kind: 'beforeEnrolment' },
  ]);
});

it('prefers a finalized attempt to a stale attempt in progress', () => {
  const attempts = [buildAttempt('quiz')];
  expect(listItems([buildTest('quiz', 0, 200)], attempts, attempts)).toEqual(['quiz done']);
});

it('keeps the result of a batch that the student has left', () => {
  expect(listItems([], [buildAttempt('earlier')])).toEqual(['earlier done']);
});

it('lists an upcoming test on Home before an open test that closes later', () => {
  const tests = [buildTest('quiz', 0, 900), buildTest('mock', 120, 130), buildTest('old', 0, 10)];
  const items = createTestItems(joinTestRecords(tests, []), [], NOW);
  expect(selectDueItems(items).map(item => item.id)).toEqual(['mock', 'quiz']);
});
