import { HOUR_MS, MINUTE_MS } from '@lamplight/domain';
import { expectErrorCode, setUpBackend } from '../support/integration';
import { buildQuestions } from '../support/questionFixtures';
import { createStartedScenario, createTestScenario } from '../support/testScenario';

const backend = setUpBackend();
const { clock } = backend;

describe('startAttempt', () => {
  it('returns the deadline and the server time', async () => {
    const { startAttempt } = await createTestScenario(backend);

    expect(await startAttempt()).toMatchObject({
      attempt: { status: 'in_progress', startedAt: clock.getTime() },
      deadline: clock.getTime() + 10 * MINUTE_MS,
      serverTime: clock.getTime(),
    });
  });

  it('returns the questions without their key', async () => {
    const { startAttempt } = await createTestScenario(backend);

    const response = await startAttempt();

    expect(response.questions).toHaveLength(3);
    expect(JSON.stringify(response)).not.toMatch(/correctIndex|explanation/i);
  });

  it('ends a late start at closesAt', async () => {
    const { startAttempt, test } = await createTestScenario(backend, { durationMin: 90 });
    clock.setTime(test.closesAt - 30 * MINUTE_MS);

    expect((await startAttempt()).deadline).toBe(test.closesAt);
  });

  it('rejects a start before opensAt', async () => {
    const { startAttempt, test } = await createTestScenario(backend);
    clock.setTime(test.opensAt - 1);

    await expectErrorCode(startAttempt(), 'test_not_open');
  });

  it('rejects a start at closesAt', async () => {
    const { startAttempt, test } = await createTestScenario(backend);
    clock.setTime(test.closesAt);

    await expectErrorCode(startAttempt(), 'test_closed');
  });

  it('rejects a start on a closed test when the clock lags behind the sweep', async () => {
    const { startAttempt, closeAndRank, test } = await createTestScenario(backend);
    await closeAndRank();
    clock.setTime(test.closesAt - 1);

    await expectErrorCode(startAttempt(), 'test_closed');
  });

  it('rejects a student of another batch', async () => {
    const { test } = await createTestScenario(backend);
    const { student } = await backend.createClassroom();

    await expectErrorCode(
      backend.invokeAs(student, 'startAttempt', { testId: test.id, deviceId: 'phone' }),
      'permission_denied',
    );
  });

  it('resumes on another device with the saved answers and the same deadline', async () => {
    const { startAttempt, saveResponses, deadline } = await createStartedScenario(backend);
    await saveResponses({ answers: { q1: 2 } });
    clock.advance(5 * MINUTE_MS);

    expect((await startAttempt('tablet')).attempt).toMatchObject({
      deviceId: 'tablet',
      answers: { q1: 2 },
      deadline,
    });
  });

  it('keeps the deadline of an attempt when closesAt is extended', async () => {
    const closesAt = clock.getTime() + MINUTE_MS;
    const { startAttempt, test } = await createStartedScenario(backend, { closesAt });
    await backend.firestore.doc(`tests/${test.id}`).update({ closesAt: closesAt + HOUR_MS });

    expect((await startAttempt()).deadline).toBe(closesAt);
  });

  it('auto-submits when the student returns after the deadline', async () => {
    const { startAttempt, saveResponses } = await createStartedScenario(backend);
    await saveResponses({ answers: { q1: 0 } });
    clock.advance(15 * MINUTE_MS);

    expect((await startAttempt()).attempt).toMatchObject({ status: 'auto_submitted', score: 4 });
  });

  it('returns a submitted attempt unchanged', async () => {
    const { startAttempt, submitAttempt } = await createStartedScenario(backend);
    const { attempt } = await submitAttempt({ q1: 0 });

    expect((await startAttempt('tablet')).attempt).toEqual(attempt);
  });

  it('admits 60 students at once', async () => {
    const { batch, test } = await createTestScenario(backend);
    const students = await backend.createStudents(batch, 60);

    const responses = await Promise.all(
      students.map(student =>
        backend.invokeAs(student, 'startAttempt', { testId: test.id, deviceId: 'phone' }),
      ),
    );

    expect(new Set(responses.map(({ attempt }) => attempt.id)).size).toBe(60);
  });
});

describe('submitAttempt', () => {
  it('scores 2 correct and 1 wrong as 7', async () => {
    const { submitAttempt, getAttempt } = await createStartedScenario(backend);
    clock.advance(MINUTE_MS);

    await submitAttempt({ q1: 0, q2: 0, q3: 1 });

    expect(await getAttempt()).toMatchObject({
      status: 'submitted',
      submittedAt: clock.getTime(),
      score: 7,
      correctCount: 2,
      wrongCount: 1,
      rank: null,
    });
  });

  it('merges the payload into the saved answers per question', async () => {
    const { submitAttempt, saveResponses } = await createStartedScenario(backend);
    await saveResponses({ answers: { q1: 0, q2: 1, q3: 1 } });

    const { attempt } = await submitAttempt({ q2: 0, q3: null });

    expect(attempt.answers).toEqual({ q1: 0, q2: 0, q3: null });
  });

  it('ignores the payload of a second submission', async () => {
    const { submitAttempt } = await createStartedScenario(backend);
    const firstResponse = await submitAttempt({ q1: 1 });

    expect(await submitAttempt({ q1: 0 })).toEqual(firstResponse);
  });

  it('gives two simultaneous submissions one result', async () => {
    const { submitAttempt } = await createStartedScenario(backend);

    const [first, second] = await Promise.all([submitAttempt({ q1: 0 }), submitAttempt({ q1: 1 })]);

    expect(first).toEqual(second);
  });

  it('ignores the payload from the deadline on', async () => {
    const { submitAttempt, saveResponses, deadline } = await createStartedScenario(backend);
    await saveResponses({ answers: { q1: 0 } });
    clock.setTime(deadline);

    expect((await submitAttempt({ q2: 0 })).attempt).toMatchObject({
      status: 'auto_submitted',
      score: 4,
    });
  });

  it('rejects a device that another has replaced', async () => {
    const { startAttempt, submitAttempt } = await createStartedScenario(backend);
    await startAttempt('tablet');

    await expectErrorCode(submitAttempt({ q1: 0 }), 'device_inactive');
  });

  it.each([{ q1: 4 }, { q9: 0 }])(
    'rejects the answers %j and keeps the attempt open',
    async answers => {
      const { submitAttempt, getAttempt } = await createStartedScenario(backend);

      await expectErrorCode(submitAttempt(answers), 'invalid_request');

      expect((await getAttempt()).status).toBe('in_progress');
    },
  );

  it('rejects a student who has not started', async () => {
    const { submitAttempt } = await createTestScenario(backend);

    await expectErrorCode(submitAttempt(), 'not_found');
  });

  it.each([
    ['after_close', null],
    ['after_submit', [expect.objectContaining({ subject: 'Midwifery', score: 4 })]],
  ])('under %s releases subjectScores only with the key', async (reviewPolicy, expectedScores) => {
    const questions = buildQuestions(1, () => ({ subject: 'Midwifery' }));
    const { submitAttempt } = await createStartedScenario(backend, { reviewPolicy, questions });

    expect((await submitAttempt({ q1: 0 })).attempt.subjectScores).toEqual(expectedScores);
  });
});

describe('finalizeAttempt', () => {
  it('answers not_due with the server time before the deadline', async () => {
    const { finalizeAttempt, deadline } = await createStartedScenario(backend);
    clock.setTime(deadline - 1);

    expect(await finalizeAttempt()).toEqual({ outcome: 'not_due', serverTime: deadline - 1 });
  });

  it('auto-submits at the deadline', async () => {
    const { finalizeAttempt, deadline } = await createStartedScenario(backend);
    clock.setTime(deadline);

    expect(await finalizeAttempt()).toMatchObject({
      outcome: 'finalized',
      attempt: { status: 'auto_submitted', score: 0 },
    });
  });

  it('returns a submitted attempt unchanged', async () => {
    const { finalizeAttempt, submitAttempt } = await createStartedScenario(backend);
    const { attempt } = await submitAttempt({ q1: 0 });

    expect(await finalizeAttempt()).toEqual({ outcome: 'finalized', attempt });
  });
});
