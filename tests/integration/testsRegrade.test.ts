import { rankTest } from '../../functions/src/tests/rankTest';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { getTest } from '../support/testFactory';
import { createTestScenario } from '../support/testScenario';

const backend = setUpBackend();
const { firestore } = backend;

const KEY_B = { questionId: 'q1', correctIndexes: [1], isBonus: false, explanation: 'B is right.' };

/** Three students answer question 1 with A (the key), with B, and not at all. */
async function createRegradeScenario(testOptions) {
  const scenario = await createTestScenario(backend, testOptions);
  const students = await scenario.addSubmissions([{ q1: 0 }, { q1: 1 }, {}]);
  const invokeWithKey = (name, overrides, teacher = scenario.teacher) =>
    backend.invokeAs(teacher, name, { testId: scenario.test.id, ...KEY_B, ...overrides });
  return {
    ...scenario,
    students,
    invokeWithKey,
    regrade: overrides => invokeWithKey('regradeQuestion', overrides),
    getScores: async () => (await scenario.getAttempts(students)).map(({ score }) => score),
  };
}

async function createRankedScenario() {
  const scenario = await createRegradeScenario();
  await scenario.closeAndRank();
  return scenario;
}

describe('regradeQuestion on a ranked test', () => {
  it.each([
    ['a new key', {}, [-1, 4, 0]],
    ['two accepted options', { correctIndexes: [0, 1] }, [4, 4, 0]],
    ['a bonus', { isBonus: true }, [4, 4, 4]],
  ])('rescores with %s', async (_, keyOverrides, expectedScores) => {
    const { regrade, getScores } = await createRankedScenario();

    await regrade(keyOverrides);

    expect(await getScores()).toEqual(expectedScores);
  });

  it('reranks', async () => {
    const { regrade, getAttempts, students } = await createRankedScenario();

    await regrade();

    expect((await getAttempts(students)).map(({ rank }) => rank)).toEqual([3, 1, 2]);
  });

  it('tells each student what changed', async () => {
    const { regrade, getAttempt, students } = await createRankedScenario();

    await regrade();

    expect((await getAttempt(students[1])).regradeNotice).toEqual({
      previousScore: -1,
      previousRank: 3,
      questionIds: ['q1'],
    });
  });

  it('publishes the new version and notifies the batch', async () => {
    const { regrade, test, listNotificationKinds } = await createRankedScenario();
    await firestore.doc(`tests/${test.id}`).update({ isPerformanceStale: false });

    await regrade();

    expect(await getTest(firestore, test)).toMatchObject({
      status: 'ranked',
      keyVersion: 2,
      isPerformanceStale: true,
    });
    expect(await listNotificationKinds()).toEqual(['ranks_published', 'test_regraded']);
  });

  it('changes nothing when it is repeated', async () => {
    const { regrade, getAttempts, students, test } = await createRankedScenario();
    const readState = () => Promise.all([getTest(firestore, test), getAttempts(students)]);
    await regrade();
    const expectedState = await readState();

    await regrade();

    expect(await readState()).toEqual(expectedState);
  });

  it('saves a new explanation without a new key version', async () => {
    const { regrade, test } = await createRankedScenario();

    await regrade({ correctIndexes: [0], explanation: 'A clearer reason.' });

    expect((await firestore.doc(`answerKeys/${test.id}`).get()).data()).toMatchObject({
      keyVersion: 1,
      keys: { q1: { explanation: 'A clearer reason.' }, q2: { explanation: 'Explanation 2' } },
    });
  });

  it('applies both of two simultaneous regrades', async () => {
    const { regrade, getScores } = await createRankedScenario();

    await Promise.all([regrade(), regrade({ questionId: 'q2', isBonus: true })]);

    expect(await getScores()).toEqual([3, 8, 4]);
  });

  it('writes nothing from a ranking run that a regrade has overtaken', async () => {
    const { getAttempts, students, test } = await createRegradeScenario();
    await firestore.doc(`tests/${test.id}`).update({ status: 'closed', keyVersion: 2 });

    await rankTest(backend, { ...test, status: 'closed', keyVersion: 1 });

    expect((await getAttempts(students)).map(({ rank }) => rank)).toEqual([null, null, null]);
    expect((await getTest(firestore, test)).status).toBe('closed');
  });

  it('completes a run that stopped half-way, and keeps the first notice', async () => {
    const { regrade, closeAndRank, getAttempts, students, test } = await createRankedScenario();
    const [{ id, ...outdatedAttempt }] = await getAttempts(students);
    await regrade();
    const expectedAttempts = await getAttempts(students);
    await firestore.doc(`attempts/${id}`).set(outdatedAttempt);
    await firestore.doc(`tests/${test.id}`).update({ status: 'closed' });

    await closeAndRank();

    expect(await getAttempts(students)).toEqual(expectedAttempts);
  });
});

describe('regradeQuestion on an open test', () => {
  it('rescores submitted attempts at once under after_submit', async () => {
    const { regrade, getScores } = await createRegradeScenario({ reviewPolicy: 'after_submit' });

    await regrade();

    expect(await getScores()).toEqual([-1, 4, 0]);
  });

  it('keeps the scores until ranking under after_close, so that the key stays secret', async () => {
    const { regrade, getScores, closeAndRank } = await createRegradeScenario();

    await regrade();
    expect(await getScores()).toEqual([4, -1, 0]);

    await closeAndRank();
    expect(await getScores()).toEqual([-1, 4, 0]);
  });

  it('scores a racing submission with the new key', async () => {
    const scenario = await createRegradeScenario({ reviewPolicy: 'after_submit' });
    await scenario.startAttempt();

    await Promise.all([scenario.regrade(), scenario.submitAttempt({ q1: 1 })]);

    expect(await scenario.getAttempt()).toMatchObject({ score: 4, keyVersion: 2 });
  });

  it('ranks a racing submission with the new key under after_close', async () => {
    const scenario = await createRegradeScenario();
    await scenario.startAttempt();

    await Promise.all([scenario.regrade(), scenario.submitAttempt({ q1: 1 })]);
    await scenario.closeAndRank();

    expect(await scenario.getAttempt()).toMatchObject({ score: 4, rank: 1 });
  });
});

describe('previewRegrade', () => {
  it('counts the scores and ranks that would change', async () => {
    const { invokeWithKey } = await createRankedScenario();

    expect(await invokeWithKey('previewRegrade', { correctIndexes: [0, 1] })).toEqual({
      attemptCount: 3,
      increasedScoreCount: 1,
      decreasedScoreCount: 0,
      changedRankCount: 2,
      previousAverageScore: 1,
      averageScore: 8 / 3,
    });
  });

  it('changes no score', async () => {
    const { invokeWithKey, getScores } = await createRankedScenario();

    await invokeWithKey('previewRegrade');

    expect(await getScores()).toEqual([4, -1, 0]);
  });
});

describe.each(['previewRegrade', 'regradeQuestion'])('%s guards', name => {
  it('rejects a teacher of another batch', async () => {
    const { invokeWithKey } = await createRegradeScenario();
    const { teacher } = await backend.createClassroom();

    await expectErrorCode(invokeWithKey(name, {}, teacher), 'permission_denied');
  });

  it.each([
    ['an unknown question', { questionId: 'q9' }, 'not_found'],
    ['an option that the question lacks', { correctIndexes: [4] }, 'invalid_request'],
    ['an empty key', { correctIndexes: [] }, 'invalid_request'],
  ])('rejects %s', async (_, keyOverrides, expectedCode) => {
    const { invokeWithKey } = await createRegradeScenario();

    await expectErrorCode(invokeWithKey(name, keyOverrides), expectedCode);
  });
});
