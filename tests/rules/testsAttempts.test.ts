import { deleteDoc, deleteField, getCountFromServer, setDoc } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';
import { ATTEMPT_PATH, createTestRulesFixture } from '../support/testRules';

const { seedAttempt, readAs, listAs, buildQuery, getReference } =
  createTestRulesFixture(setUpRules());

describe('attempt reads', () => {
  const testFilters = { batchId: 'morning', testId: 'mock' };

  beforeEach(() => seedAttempt());

  it.each(['the student', 'the linked parent', 'the teacher'])('lets %s read', user =>
    expectAllowed(readAs(user, ATTEMPT_PATH)),
  );

  it.each([
    'a classmate',
    "a classmate's parent",
    'a teacher of another batch',
    'an admin',
    'the student once blocked',
    'a signed-out client',
  ])('denies %s', user => expectDenied(readAs(user, ATTEMPT_PATH)));

  it('lets the student read their attempt before it exists', () =>
    expectAllowed(readAs('the student', 'attempts/quiz_asha')));

  it("denies a read of a classmate's nonexistent attempt", () =>
    expectDenied(readAs('the student', 'attempts/quiz_zoya')));

  it.each(['the student', 'the linked parent'])('lets %s list by studentId', user =>
    expectAllowed(listAs(user, 'attempts', { studentId: 'asha' })),
  );

  it.each([testFilters, { batchId: 'morning', studentId: 'asha' }])(
    'lets the teacher list by %j',
    filters => expectAllowed(listAs('the teacher', 'attempts', filters)),
  );

  it("lets the teacher count a test's attempts", async () => {
    await expectAllowed(
      getCountFromServer(await buildQuery('the teacher', 'attempts', testFilters)),
    );
  });

  it("denies a student's list of a test's attempts", () =>
    expectDenied(listAs('the student', 'attempts', testFilters)));
});

describe('attempt writes', () => {
  async function mergeAs(user, fields) {
    const reference = await getReference(user, ATTEMPT_PATH);
    return setDoc(reference, { deviceId: 'phone', ...fields }, { merge: true });
  }

  it.each([
    { answers: { q2: 5 } },
    { answers: { q1: null } },
    { flags: { q1: true }, timeSpentMs: { q1: 4000 } },
  ])('lets the student merge %j', async fields => {
    await seedAttempt();
    await expectAllowed(mergeAs('the student', fields));
  });

  it.each([
    { score: 12 },
    { deadline: Date.UTC(2099, 0) },
    { status: 'submitted' },
    { rank: 1 },
    { studentId: 'zoya' },
  ])('denies the server-owned field %j', async fields => {
    await seedAttempt();
    await expectDenied(mergeAs('the student', fields));
  });

  it.each([
    { answers: { q2: 6 } },
    { answers: { q2: '1' } },
    { answers: { q2: 0, q3: 0, q4: 0 } },
    { answers: [0] },
    { flags: { q1: 'yes' } },
    { timeSpentMs: 5 },
  ])('denies the malformed value %j', async fields => {
    await seedAttempt();
    await expectDenied(mergeAs('the student', fields));
  });

  it.each([
    ['an empty map', {}],
    ['a deleted key', { q1: deleteField() }],
  ])('denies %s, which would erase an answer', async (_, answers) => {
    await seedAttempt();
    await expectDenied(mergeAs('the student', { answers }));
  });

  it.each([
    ['request.time is after deadline', { deadline: Date.now() - 1 }],
    ['the attempt is submitted', { status: 'submitted' }],
    ['another device has taken over', { deviceId: 'tablet' }],
  ])('denies an answer when %s', async (_, attemptFields) => {
    await seedAttempt(attemptFields);
    await expectDenied(mergeAs('the student', { answers: { q2: 1 } }));
  });

  it.each(['a classmate', 'the linked parent', 'the teacher', 'an admin'])(
    'denies an answer by %s',
    async user => {
      await seedAttempt();
      await expectDenied(mergeAs(user, { answers: { q2: 1 } }));
    },
  );

  it('denies creating an attempt', () =>
    expectDenied(mergeAs('the student', { studentId: 'asha', status: 'in_progress' })));

  it('denies deleting an attempt', async () => {
    await seedAttempt();
    await expectDenied(deleteDoc(await getReference('the student', ATTEMPT_PATH)));
  });
});
