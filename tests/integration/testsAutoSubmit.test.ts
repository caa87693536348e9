import { HOUR_MS } from '@lamplight/domain';
import { storeAttempts } from '../../dev/testDocuments';
import { finalizeExpiredAttempts } from '../../functions/src/tests/finalizeExpiredAttempts';
import { setUpBackend } from '../support/integration';
import { createAttempt, createPublishedTest } from '../support/testFactory';
import { createStartedScenario, createTestScenario } from '../support/testScenario';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const { clock } = backend;

async function createExpiredAttempts(attemptCount) {
  const { batch, test } = await createTestScenario(backend);
  const students = await backend.createStudents(batch, attemptCount);
  const inputs = students.map(student => ({ student, startedAt: test.opensAt, submittedAt: null }));
  await storeAttempts(backend.firestore, test, inputs);
}

async function countAutoSubmitted() {
  const query = backend.firestore.collection('attempts').where('status', '==', 'auto_submitted');
  return (await query.count().get()).data().count;
}

describe('finalizeExpiredAttempts', () => {
  const runSweep = () => backend.runSweep('finalizeExpiredAttempts');

  it('scores the saved answers, with the deadline as submittedAt', async () => {
    const { saveResponses, getAttempt, deadline } = await createStartedScenario(backend);
    await saveResponses({ answers: { q1: 0, q2: 3 } });
    clock.advance(HOUR_MS);

    await runSweep();

    expect(await getAttempt()).toMatchObject({
      status: 'auto_submitted',
      submittedAt: deadline,
      score: 3,
    });
  });

  it('leaves an attempt before its deadline', async () => {
    const { getAttempt, deadline } = await createStartedScenario(backend);
    clock.setTime(deadline - 1);

    await runSweep();

    expect((await getAttempt()).status).toBe('in_progress');
  });

  it('discards responses that do not belong to the paper', async () => {
    const { saveResponses, getAttempt, deadline } = await createStartedScenario(backend);
    await saveResponses({ answers: { q1: 5, q9: 0 }, timeSpentMs: { q1: 'long', q2: NaN } });
    clock.setTime(deadline);

    await runSweep();

    const { score, answers, timeSpentMs } = await getAttempt();
    expect({ score, answers, timeSpentMs }).toEqual({ score: 0, answers: {}, timeSpentMs: {} });
  });

  it('stores the result that a racing submission returns', async () => {
    const { submitAttempt, getAttempt, deadline } = await createStartedScenario(backend);
    clock.setTime(deadline - 1);
    const lateDependencies = { ...backend, getCurrentTime: () => deadline };

    const [{ attempt }] = await Promise.all([
      submitAttempt({ q1: 0 }),
      finalizeExpiredAttempts(lateDependencies),
    ]);

    expect(await getAttempt()).toEqual(attempt);
  });

  it("finalizes other tests' attempts when one test's key is missing", async () => {
    const { batch, student, getAttempt, deadline } = await createStartedScenario(backend);
    const brokenTest = await createPublishedTest(backend.firestore, { batchId: batch.id });
    await createAttempt(backend.firestore, brokenTest, { student, submittedAt: null });
    await backend.firestore.doc(`answerKeys/${brokenTest.id}`).delete();
    clock.setTime(deadline);

    await runSweep();

    expect((await getAttempt()).status).toBe('auto_submitted');
  });

  it('finalizes more attempts than one page holds', async () => {
    await createExpiredAttempts(501);

    await runSweep();

    expect(await countAutoSubmitted()).toBe(501);
  });

  it('leaves an attempt that a transaction has locked to the next run', async () => {
    // BulkWriter sends a batch of 20 writes before it is closed.
    await createExpiredAttempts(20);
    const { docs } = await backend.firestore.collection('attempts').limit(1).get();
    await backend.firestore.runTransaction(async transaction => {
      await transaction.get(docs[0].ref);
      await runSweep();
    });

    await runSweep();

    expect(await countAutoSubmitted()).toBe(20);
  });
});
