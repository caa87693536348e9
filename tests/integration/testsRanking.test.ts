import { HOUR_MS, MINUTE_MS } from '@lamplight/domain';
import { rankTest } from '../../functions/src/tests/rankTest';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { buildQuestions } from '../support/questionFixtures';
import { getTest } from '../support/testFactory';
import { createTestScenario } from '../support/testScenario';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const { clock, firestore } = backend;

const readDocument = async path => (await firestore.doc(path).get()).data();

/** Five attempts that score 10, 8, 8, 5 and -1, and one absent student. */
async function createFiveAttemptScenario() {
  const questions = buildQuestions(3, index => ({ marks: [5, 3, 2][index] }));
  const scenario = await createTestScenario(backend, { questions });
  const students = await scenario.addSubmissions([
    { q1: 0, q2: 0, q3: 0 },
    { q1: 0, q2: 0 },
    { q1: 0, q2: 0 },
    { q1: 0 },
    { q1: 1 },
  ]);
  return { ...scenario, students };
}

describe('rankClosedTests', () => {
  it('writes rank, percentile, attempt count and average on each attempt', async () => {
    const { closeAndRank, getAttempts, students } = await createFiveAttemptScenario();

    await closeAndRank();

    const shared = { attemptCount: 5, averageScore: 6 };
    expect(await getAttempts(students)).toMatchObject([
      { score: 10, rank: 1, percentile: 100, ...shared },
      { score: 8, rank: 2, percentile: 50, ...shared },
      { score: 8, rank: 2, percentile: 50, ...shared },
      { score: 5, rank: 4, percentile: 25, ...shared },
      { score: -1, rank: 5, percentile: 0, ...shared },
    ]);
  });

  it('publishes the test and marks the performance data stale', async () => {
    const { closeAndRank, test } = await createFiveAttemptScenario();

    await closeAndRank();

    expect(await getTest(firestore, test)).toMatchObject({
      status: 'ranked',
      rankedAt: test.closesAt,
      attemptCount: 5,
      averageScore: 6,
      isPerformanceStale: true,
    });
  });

  it('stores the option counts with the key', async () => {
    const { closeAndRank, test } = await createFiveAttemptScenario();

    await closeAndRank();

    const { statistics } = await readDocument(`answerKeys/${test.id}`);
    expect(statistics.q1.optionCounts).toEqual([4, 1, 0, 0]);
  });

  it('stores a report that counts absentees', async () => {
    const { closeAndRank, test } = await createFiveAttemptScenario();

    await closeAndRank();

    expect(await readDocument(`testReports/${test.id}`)).toMatchObject({
      attemptCount: 5,
      absentCount: 1,
      highestScore: 10,
    });
  });

  it('leaves a test that is still open', async () => {
    const { test } = await createFiveAttemptScenario();
    clock.setTime(test.closesAt - 1);

    await backend.runSweep('rankClosedTests');

    expect((await getTest(firestore, test)).status).toBe('published');
  });

  it('auto-submits and ranks a blank attempt that is still in progress', async () => {
    const { startAttempt, closeAndRank, getAttempt } = await createTestScenario(backend);
    await startAttempt();

    await closeAndRank();

    expect(await getAttempt()).toMatchObject({
      status: 'auto_submitted',
      score: 0,
      rank: 1,
      percentile: null,
      attemptCount: 1,
    });
  });

  it('publishes a test that nobody took', async () => {
    const { closeAndRank, test } = await createTestScenario(backend);

    await closeAndRank();

    expect(await getTest(firestore, test)).toMatchObject({
      status: 'ranked',
      attemptCount: 0,
      averageScore: null,
    });
  });

  it('releases the subject scores', async () => {
    const { closeAndRank, getAttempt, students } = await createFiveAttemptScenario();

    await closeAndRank();

    expect((await getAttempt(students[0])).subjectScores).toMatchObject([{ score: 10 }]);
  });

  it('copies an extended closing time to the attempts', async () => {
    const { test, getAttempt, students } = await createFiveAttemptScenario();
    const closesAt = test.closesAt + HOUR_MS;
    await firestore.doc(`tests/${test.id}`).update({ closesAt });
    clock.setTime(closesAt);

    await backend.runSweep('rankClosedTests');

    expect((await getAttempt(students[0])).closesAt).toBe(closesAt);
  });

  it('gives overlapping runs one result and one notification', async () => {
    const scenario = await createFiveAttemptScenario();

    await Promise.all([scenario.closeAndRank(), scenario.closeAndRank()]);

    const attempts = await scenario.getAttempts(scenario.students);
    expect(attempts.map(({ rank }) => rank)).toEqual([1, 2, 2, 4, 5]);
    expect(await scenario.listNotificationKinds()).toEqual(['ranks_published']);
  });

  it('writes nothing from a run that another has already published', async () => {
    const { closeAndRank, test } = await createFiveAttemptScenario();
    await closeAndRank();
    clock.advance(MINUTE_MS);

    await rankTest(backend, { ...test, status: 'closed' });

    expect((await getTest(firestore, test)).rankedAt).toBe(test.closesAt);
  });

  it('completes a run that stopped after closing the test', async () => {
    const { closeAndRank, test } = await createFiveAttemptScenario();
    await firestore.doc(`tests/${test.id}`).update({ status: 'closed' });

    await closeAndRank();

    expect((await getTest(firestore, test)).status).toBe('ranked');
  });

  it('ranks other tests when one fails', async () => {
    const broken = await createTestScenario(backend, { closesAt: clock.getTime() });
    await firestore.doc(`answerKeys/${broken.test.id}`).delete();
    const { closeAndRank, test } = await createTestScenario(backend);

    await closeAndRank();

    expect((await getTest(firestore, test)).status).toBe('ranked');
  });
});

describe('listTestResults', () => {
  const listResults = async (teacher, test) =>
    (await backend.invokeAs(teacher, 'listTestResults', { testId: test.id })).results;

  it('lists attempts by rank and name, then absentees', async () => {
    const { closeAndRank, teacher, test } = await createFiveAttemptScenario();
    await closeAndRank();

    const results = await listResults(teacher, test);

    expect(results.map(({ studentName, attempt }) => [studentName, attempt?.rank])).toEqual([
      ['Student 1', 1],
      ['Student 2', 2],
      ['Student 3', 2],
      ['Student 4', 4],
      ['Student 5', 5],
      ['Test student', undefined],
    ]);
  });

  it('lists an attempt in progress after a negative score', async () => {
    const { addSubmissions, startAttempt, teacher, test } = await createTestScenario(backend);
    await addSubmissions([{ q1: 1 }]);
    await startAttempt();

    const results = await listResults(teacher, test);

    expect(results.map(({ attempt }) => attempt.status)).toEqual(['submitted', 'in_progress']);
  });

  it('omits a student who was enrolled after the test closed', async () => {
    const { batch, student, teacher, test } = await createTestScenario(backend);
    await backend.enrolStudent(batch, await backend.createUser('student'), test.closesAt + 1);

    expect(await listResults(teacher, test)).toMatchObject([{ studentId: student.id }]);
  });

  it('rejects a teacher of another batch', async () => {
    const { test } = await createTestScenario(backend);
    const { teacher } = await backend.createClassroom();

    await expectErrorCode(listResults(teacher, test), 'permission_denied');
  });
});
