import {
  countAnswers,
  getTestAvailability,
  type Attempt,
  type Enrolment,
  type Test,
} from '@lamplight/domain';

export interface InProgressItem {
  kind: 'inProgress';
  /** The test's ID. */
  id: string;
  title: string;
  deadline: number;
  questionCount: number;
  /** The server's count. This device's copy of the attempt takes precedence. */
  answeredCount: number;
}

export type DueItem = InProgressItem | { kind: 'open' | 'upcoming'; id: string; test: Test };

export type TestItem =
  | DueItem
  | { kind: 'missed' | 'beforeEnrolment'; id: string; test: Test }
  | { kind: 'done'; id: string; attempt: Attempt; test?: Test };

/** A test, an attempt, or both. An attempt has no test after the student has left its batch. */
export interface TestRecord {
  id: string;
  closesAt: number;
  test?: Test;
  attempt?: Attempt;
  /** When the student joined the test's batch. */
  enrolledAt?: number;
}

export type AttemptInProgress = Pick<
  Attempt,
  'testId' | 'testTitle' | 'deadline' | 'questionCount' | 'answers'
>;

const KIND_ORDER = { inProgress: 0, open: 1, upcoming: 2, done: 3, missed: 3, beforeEnrolment: 3 };

/** Pairs tests with finalized attempts, the latest closing time first. */
export function joinTestRecords(
  tests: readonly Test[],
  attempts: readonly Attempt[],
  enrolments: readonly Enrolment[] = [],
): TestRecord[] {
  const records = new Map<string, TestRecord>();
  for (const attempt of attempts) {
    records.set(attempt.testId, { id: attempt.testId, closesAt: attempt.closesAt, attempt });
  }
  for (const test of tests) {
    const { id, closesAt } = test;
    const enrolledAt = enrolments.find(({ batchId }) => batchId === test.batchId)?.enrolledAt;
    records.set(id, { ...records.get(id), id, closesAt, test, enrolledAt });
  }
  return [...records.values()].sort((left, right) => right.closesAt - left.closesAt);
}

export function createInProgressItem(attempt: AttemptInProgress): InProgressItem {
  const { testId: id, testTitle: title, deadline, questionCount } = attempt;
  const answeredCount = countAnswers(attempt);
  return { kind: 'inProgress', id, title, deadline, questionCount, answeredCount };
}

function createItem(record: TestRecord, serverTime: number): TestItem {
  const { id, closesAt, test, attempt, enrolledAt = 0 } = record;
  if (attempt !== undefined) {
    return { kind: 'done', id, attempt, test };
  }
  const availability = getTestAvailability(test!, serverTime);
  const closedKind = enrolledAt < closesAt ? 'missed' : 'beforeEnrolment';
  return { kind: availability === 'closed' ? closedKind : availability, id, test: test! };
}

function getSortTime(item: TestItem): number {
  switch (item.kind) {
    case 'inProgress':
      return item.deadline;
    case 'open':
      return item.test.closesAt;
    case 'upcoming':
      return item.test.opensAt;
    case 'done':
      return -(item.test ?? item.attempt).closesAt;
    case 'missed':
    case 'beforeEnrolment':
      return -item.test.closesAt;
  }
}

/**
 * Returns one item a test: in progress, open and upcoming by urgency, then the rest from the
 * latest. A finalized attempt in `records` overrides a stale entry in `attemptsInProgress`.
 */
export function createTestItems(
  records: readonly TestRecord[],
  attemptsInProgress: readonly AttemptInProgress[],
  serverTime: number,
): TestItem[] {
  const items = new Map<string, TestItem>();
  const newItems = [
    ...records.map(record => createItem(record, serverTime)),
    ...attemptsInProgress.map(createInProgressItem),
  ];
  for (const item of newItems) {
    if (items.get(item.id)?.kind !== 'done' || item.kind === 'done') {
      items.set(item.id, item);
    }
  }
  return [...items.values()].sort(
    (left, right) =>
      KIND_ORDER[left.kind] - KIND_ORDER[right.kind] || getSortTime(left) - getSortTime(right),
  );
}

/**
 * Returns the attempts in progress, then the other unclosed tests by closing time, so that a quiz
 * that stays open for weeks does not precede a mock that opens and closes tomorrow.
 */
export function selectDueItems(items: readonly TestItem[]): DueItem[] {
  const getClosingTime = (item: DueItem): number =>
    item.kind === 'inProgress' ? 0 : item.test.closesAt;
  return items
    .filter((item): item is DueItem => ['inProgress', 'open', 'upcoming'].includes(item.kind))
    .sort((left, right) => getClosingTime(left) - getClosingTime(right));
}
