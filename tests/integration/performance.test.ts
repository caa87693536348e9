import type { Attempt } from '@lamplight/domain';
import { propagateName } from '../../functions/src/accounts/propagateName';
import { eraseUserFromPerformance } from '../../functions/src/performance/eraseUser';
import { rebuildStandings } from '../../functions/src/performance/rebuildStandings';
import { storeTestScores } from '../../functions/src/performance/storeTestScores';
import * as queries from '../../functions/src/tests/queries';
import type { Subscription } from '../../src/services/subscription';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { createLinkedParent } from '../support/parentFactory';
import { buildAnswers, createRankedTest } from '../support/performanceFactory';
import { getAttempt, getTest } from '../support/testFactory';

const backend = setUpBackend();
const { firestore } = backend;
const runSweep = () => backend.runSweep('updatePerformance');

afterEach(() => jest.restoreAllMocks());

const ROWS_BEFORE_REGRADE = [
  { rank: 1, name: 'Asha V.', score: 4 },
  { rank: 2, name: 'Zoya K.', score: -1 },
];
const ROWS_AFTER_REGRADE = [
  { rank: 1, name: 'Zoya K.', score: 4 },
  { rank: 2, name: 'Asha V.', score: -1 },
];

/** One ranked test, in which Asha answered the first question with A and Zoya with B. */
async function createScenario() {
  const { batch, teacher } = await backend.createClassroom();
  const asha = await backend.createStudent(batch, { name: 'Asha Kumari Verma' });
  const zoya = await backend.createStudent(batch, { name: 'Zoya Khan' });
  const addTest = (ageInDays: number, settings = {}) =>
    createRankedTest(backend, {
      ...settings,
      batchId: batch.id,
      ageInDays,
      submissions: [
        { student: asha, answers: buildAnswers(1) },
        { student: zoya, answers: buildAnswers(0, 1) },
      ],
    });
  const test = await addTest(10);
  const readField = async (path: string, field: string) =>
    (await firestore.doc(path).get()).get(field);

  return {
    batch,
    teacher,
    asha,
    zoya,
    test,
    addTest,
    getTestRows: () => readField(`testRankings/${test.id}`, 'rows'),
    getOverallRows: () => readField(`leaderboards/${batch.id}`, 'rows'),
    getOverallRank: ({ id }: { id: string }) => readField(`studentRanks/${batch.id}_${id}`, 'rank'),
    isStale: async () => (await getTest(firestore, test)).isPerformanceStale,
    changeKeyToB: () =>
      backend.invokeAs(teacher, 'regradeQuestion', {
        testId: test.id,
        questionId: 'q1',
        correctIndexes: [1],
        isBonus: false,
        explanation: '',
      }),
    async deleteAsha() {
      await firestore.doc(`attempts/${test.id}_${asha.id}`).delete();
      await firestore.doc(`enrolments/${batch.id}_${asha.id}`).delete();
      await eraseUserFromPerformance(firestore, asha.id);
    },
  };
}

/** Runs `interruption` after the next call of the query has read its result. */
function interruptAfter(
  name: 'listTestAttempts' | 'listBatchEnrolments',
  interruption: () => Promise<unknown>,
) {
  const runQuery = queries[name] as (...args: unknown[]) => Promise<never>;
  jest.spyOn(queries, name).mockImplementationOnce(async (...args: unknown[]) => {
    const result = await runQuery(...args);
    await interruption();
    return result;
  });
}

async function dumpCollections(collectionIds: string[]) {
  const snapshots = await Promise.all(collectionIds.map(id => firestore.collection(id).get()));
  return JSON.stringify(snapshots.flatMap(({ docs }) => docs.map(item => [item.id, item.data()])));
}

const dumpPerformanceData = () =>
  dumpCollections(['testRankings', 'leaderboards', 'testScores', 'batchSummaries', 'studentRanks']);

describe('updatePerformance', () => {
  it("builds a test's leaderboard", async () => {
    const { getTestRows } = await createScenario();
    await runSweep();
    expect(await getTestRows()).toEqual(ROWS_BEFORE_REGRADE);
  });

  it('adds a later test to the totals', async () => {
    const { addTest, getOverallRows } = await createScenario();
    await runSweep();
    await addTest(5);
    await runSweep();
    expect(await getOverallRows()).toEqual([
      { rank: 1, name: 'Asha V.', score: 8, testCount: 2 },
      { rank: 2, name: 'Zoya K.', score: -2, testCount: 2 },
    ]);
  });

  it('leaves a practice quiz out of the totals', async () => {
    const { addTest, getOverallRows } = await createScenario();
    await addTest(5, { reviewPolicy: 'after_submit' });
    await runSweep();
    expect(await getOverallRows()).toMatchObject(ROWS_BEFORE_REGRADE);
  });

  it('clears isPerformanceStale, also for a test that nobody took', async () => {
    const batch = await backend.createBatch();
    const test = await createRankedTest(backend, {
      batchId: batch.id,
      ageInDays: 1,
      submissions: [],
    });
    await runSweep();
    expect(await getTest(firestore, test)).toMatchObject({ isPerformanceStale: false });
  });

  it('stores no user ID or surname in the documents that classmates read', async () => {
    const { asha } = await createScenario();
    await runSweep();
    const text = await dumpCollections(['testRankings', 'leaderboards']);
    expect(text).toContain('Asha V.');
    expect(text).not.toMatch(new RegExp(`${asha.id}|Kumari|Verma`));
  });

  it("reads only the new test's attempts, without their answers", async () => {
    const { addTest } = await createScenario();
    await runSweep();
    const newTest = await addTest(5);
    const listTestAttempts = jest.spyOn(queries, 'listTestAttempts');
    await runSweep();
    expect(listTestAttempts.mock.calls.map(([, testId, fields]) => [testId, fields])).toEqual([
      [newTest.id, expect.not.arrayContaining(['answers'])],
    ]);
  });

  it('writes the same documents when it runs again', async () => {
    const { test } = await createScenario();
    await runSweep();
    const expected = await dumpPerformanceData();
    await firestore.doc(`tests/${test.id}`).update({ isPerformanceStale: true });
    await runSweep();
    expect(await dumpPerformanceData()).toBe(expected);
  });

  it('counts each test once when runs overlap', async () => {
    const { addTest, getOverallRows } = await createScenario();
    await addTest(5);
    await Promise.all([runSweep(), runSweep(), runSweep()]);
    expect(await getOverallRows()).toMatchObject([{ score: 8 }, { score: -2 }]);
  });

  it('completes a run that stopped after storing the scores', async () => {
    const { test, getOverallRows } = await createScenario();
    await storeTestScores(firestore, test);
    await runSweep();
    expect(await getOverallRows()).toMatchObject(ROWS_BEFORE_REGRADE);
  });
});

describe('a regrade', () => {
  it('updates both leaderboards and the overall rank', async () => {
    const { asha, changeKeyToB, getTestRows, getOverallRows, getOverallRank } =
      await createScenario();
    await runSweep();
    await changeKeyToB();
    await runSweep();
    expect(await getTestRows()).toEqual(ROWS_AFTER_REGRADE);
    expect(await getOverallRows()).toMatchObject(ROWS_AFTER_REGRADE);
    expect(await getOverallRank(asha)).toBe(2);
  });

  it('discards the scores that a run read before it', async () => {
    const { changeKeyToB, getTestRows } = await createScenario();
    interruptAfter('listTestAttempts', changeKeyToB);
    await runSweep();
    expect(await getTestRows()).toBeUndefined();
  });

  it('keeps isPerformanceStale when it happens during a rebuild', async () => {
    const { batch, test, changeKeyToB, isStale } = await createScenario();
    await storeTestScores(firestore, test);
    interruptAfter('listBatchEnrolments', changeKeyToB);
    await rebuildStandings(firestore, batch.id, [test.id]);
    expect(await isStale()).toBe(true);
  });

  it('is not undone by a slower run from before it', async () => {
    const { asha, batch, test, changeKeyToB, getOverallRows, getOverallRank } =
      await createScenario();
    await storeTestScores(firestore, test);
    interruptAfter('listBatchEnrolments', async () => {
      await changeKeyToB();
      await runSweep();
    });
    await rebuildStandings(firestore, batch.id, [test.id]);
    expect(await getOverallRows()).toMatchObject(ROWS_AFTER_REGRADE);
    expect(await getOverallRank(asha)).toBe(2);
  });
});

describe('a change of enrolments', () => {
  async function changeEnrolment(
    name: 'enrolStudent' | 'unenrolStudent',
    batch: { id: string },
    student: { id: string },
  ) {
    const request = { batchId: batch.id, studentId: student.id };
    await backend.invokeAs(await backend.createUser('admin'), name, request);
  }

  it("shows a student's new name on the overall leaderboard", async () => {
    const { asha, getOverallRows } = await createScenario();
    await runSweep();
    await firestore.doc(`users/${asha.id}`).update({ name: 'Asha Nair' });
    await propagateName(backend, asha.id);
    await runSweep();
    expect(await getOverallRows()).toMatchObject([{ name: 'Asha N.' }, { name: 'Zoya K.' }]);
  });

  it('removes an unenrolled student from the overall leaderboard', async () => {
    const { asha, batch, getOverallRows } = await createScenario();
    await runSweep();
    await changeEnrolment('unenrolStudent', batch, asha);
    await runSweep();
    expect(await getOverallRows()).toMatchObject([{ rank: 1, name: 'Zoya K.' }]);
  });

  it('restores the rank of a student who is enrolled again', async () => {
    const { asha, batch, getOverallRank } = await createScenario();
    await runSweep();
    await changeEnrolment('unenrolStudent', batch, asha);
    await changeEnrolment('enrolStudent', batch, asha);
    await runSweep();
    expect(await getOverallRank(asha)).toBe(1);
  });

  it('is not undone by a run that has already read the enrolments', async () => {
    const { asha, batch, getOverallRank } = await createScenario();
    interruptAfter('listBatchEnrolments', () => changeEnrolment('unenrolStudent', batch, asha));
    await runSweep();
    expect(await getOverallRank(asha)).toBeUndefined();
  });

  it('causes one rebuild', async () => {
    const { asha, batch } = await createScenario();
    await changeEnrolment('unenrolStudent', batch, asha);
    await runSweep();
    const listBatchEnrolments = jest.spyOn(queries, 'listBatchEnrolments');
    await runSweep();
    expect(listBatchEnrolments).not.toHaveBeenCalled();
  });

  it('builds no leaderboard for a batch without a ranked test', async () => {
    const batch = await backend.createBatch();
    await changeEnrolment('enrolStudent', batch, await backend.createUser('student'));
    await runSweep();
    expect((await firestore.doc(`leaderboards/${batch.id}`).get()).exists).toBe(false);
  });
});

describe('eraseUserFromPerformance', () => {
  it("leaves neither the user's ID nor their name", async () => {
    const { asha, deleteAsha } = await createScenario();
    await runSweep();
    await deleteAsha();
    expect(await dumpPerformanceData()).not.toMatch(new RegExp(`${asha.id}|Asha`));
  });

  it("keeps the other students' ranks", async () => {
    const { zoya, deleteAsha, getTestRows, getOverallRows, getOverallRank } =
      await createScenario();
    await runSweep();
    await deleteAsha();
    const expectedRows = [{ rank: 1, name: null, score: 4 }, ROWS_BEFORE_REGRADE[1]];
    expect(await getTestRows()).toEqual(expectedRows);
    expect(await getOverallRows()).toMatchObject(expectedRows);
    expect(await getOverallRank(zoya)).toBe(2);
  });

  it.each(['listTestAttempts', 'listBatchEnrolments'] as const)(
    'is not undone by a run that has already called %s',
    async queryName => {
      const { asha, deleteAsha } = await createScenario();
      interruptAfter(queryName, deleteAsha);
      await runSweep();
      expect(await dumpPerformanceData()).not.toMatch(new RegExp(`${asha.id}|Asha`));
    },
  );
});

describe("the app's queries", () => {
  function readOnce<Data>(subscribe: Subscription<Data>): Promise<Data> {
    let unsubscribe = () => {};
    return new Promise<Data>((onData, onError) => {
      unsubscribe = subscribe({ onData, onError });
    }).finally(() => unsubscribe());
  }

  const getTestIds = (attempts: Attempt[]) => attempts.map(attempt => attempt.testId);

  it.each(['student', 'parent', 'teacher'] as const)('pass the rules for the %s', async role => {
    const { batch, teacher, asha, test } = await createScenario();
    await runSweep();
    const { parent } = await createLinkedParent(backend, [asha]);
    const { performance } = await backend.signIn({ student: asha, parent, teacher }[role]);
    const student = { studentId: asha.id, batchId: batch.id };

    const ranks = await readOnce(performance.subscribeToStudentRanks(asha.id, [batch.id]));
    const attempts = await readOnce(performance.subscribeToAttemptsSince(student, 0, 10));
    expect([ranks[0]?.rank, getTestIds(attempts)]).toEqual([1, [test.id]]);
  });

  it('fail for a parent who has been unlinked', async () => {
    const { batch, asha } = await createScenario();
    await runSweep();
    const { parent, unlinkWard } = await createLinkedParent(backend, [asha]);
    const { performance } = await backend.signIn(parent);
    await unlinkWard(asha);

    const subscriptions: Subscription<unknown>[] = [
      performance.subscribeToStudentRanks(asha.id, [batch.id]),
      performance.subscribeToAttemptsSince({ studentId: asha.id, batchId: batch.id }, 0, 10),
      performance.subscribeToLeaderboard(batch.id),
    ];
    for (const subscribe of subscriptions) {
      await expectErrorCode(readOnce(subscribe), 'permission_denied');
    }
  });

  it('skip a practice quiz when they look for the previous attempt', async () => {
    const { asha, test, addTest } = await createScenario();
    await addTest(5, { reviewPolicy: 'after_submit' });
    const latestAttempt = await getAttempt(firestore, await addTest(1), asha);
    const { performance } = await backend.signIn(asha);
    const previousAttempt = await readOnce(performance.subscribeToPreviousAttempt(latestAttempt));
    expect(previousAttempt?.testId).toBe(test.id);
  });
});
