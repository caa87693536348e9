import { MINUTE_MS, SECOND_MS } from '@lamplight/domain';
import {
  advanceTime,
  answerQuestions,
  getLocalAttempt,
  getLostQuestionNumbers,
  startScenario,
  TEST_ID,
} from '../../../tests/support/attemptScenario';
import type { SimulatedDevice } from '../../../tests/support/simulatedDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const FIVE_SECTIONS = ['A', 'B', 'C', 'D', 'E'].map(title => ({
  title,
  questionCount: 10,
  durationMin: 18,
}));

function getRemainingMs(device: SimulatedDevice) {
  return getLocalAttempt(device)!.deadline - device.app.scope.serverClock.getTime();
}

/** Deep sleep stops timers and the monotonic clock. */
function sleepDevice({ app }: SimulatedDevice, durationMs: number) {
  app.scope.serverClock.suspend();
  jest.setSystemTime(Date.now() + durationMs);
  app.scope.serverClock.resume();
}

describe('the deadline', () => {
  it('auto-submits at 10 minutes and not before', async () => {
    const { server, device } = await startScenario();
    await answerQuestions(device, [0]);

    await advanceTime(10 * MINUTE_MS - 1);
    expect(server.getAttempt().status).toBe('in_progress');
    await advanceTime(1);

    expect(server.getAttempt()).toMatchObject({ status: 'auto_submitted', score: 4 });
    expect(getLocalAttempt(device)).toBeUndefined();
  });

  it('ignores an answer after the deadline while offline', async () => {
    const { device } = await startScenario();
    device.setOnline(false);
    await advanceTime(10 * MINUTE_MS);
    await answerQuestions(device, [0]);
    expect(getLocalAttempt(device)?.responses.answers).toEqual({});
  });

  it('scores what had arrived, and names the rest, when offline through the deadline', async () => {
    const { server, device } = await startScenario();
    await answerQuestions(device, { 0: 0 });
    device.setOnline(false);
    await answerQuestions(device, { 2: 0, 4: 0 });
    await advanceTime(11 * MINUTE_MS);

    device.setOnline(true);
    await advanceTime();

    expect(server.getAttempt()).toMatchObject({ status: 'auto_submitted', score: 4 });
    expect(getLostQuestionNumbers(device)).toEqual([3, 5]);
  });

  it('does not name an answer that arrived but was never acknowledged', async () => {
    const { server, device } = await startScenario();
    const { saveResponses } = server.attempts;
    jest.spyOn(server.attempts, 'saveResponses').mockImplementation((...args) => {
      saveResponses(...args);
      return new Promise(() => undefined);
    });
    await answerQuestions(device, [0]);

    await advanceTime(10 * MINUTE_MS);

    expect(server.getAttempt().score).toBe(4);
    expect(getLostQuestionNumbers(device)).toBeUndefined();
  });

  it('finalizes on return at minute 15 after leaving at minute 2', async () => {
    const { server, device } = await startScenario();
    await advanceTime(2 * MINUTE_MS);
    device.app.kill();
    await advanceTime(13 * MINUTE_MS);

    await device.restartApp();
    await advanceTime();

    expect(server.getAttempt().status).toBe('auto_submitted');
    expect(getLocalAttempt(device)).toBeUndefined();
  });

  it('gives a late start only the time until closing', async () => {
    const closesAt = Date.now() + 30 * MINUTE_MS;
    const { device } = await startScenario({ durationMin: 90, closesAt });
    expect(getRemainingMs(device)).toBe(30 * MINUTE_MS);
  });
});

describe('the device clock', () => {
  it('has no effect on the countdown when it is 5 minutes slow', async () => {
    const { device } = await startScenario({ clockOffsetMs: -5 * MINUTE_MS });
    expect(getRemainingMs(device)).toBe(10 * MINUTE_MS);
  });

  it('has no effect on the countdown when it changes mid-test', async () => {
    const { device } = await startScenario();
    device.setClockOffset(30 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(getRemainingMs(device)).toBe(9 * MINUTE_MS);
  });

  it('leaves 3 minutes after 2 of work and 5 of sleep, even offline', async () => {
    const { device } = await startScenario();
    device.setOnline(false);
    await advanceTime(2 * MINUTE_MS);
    sleepDevice(device, 5 * MINUTE_MS);
    expect(getRemainingMs(device)).toBe(3 * MINUTE_MS);
  });

  it('lifts a lock from a clock change on reconnect, and sends the offline answers', async () => {
    const { server, device } = await startScenario();
    device.setOnline(false);
    await answerQuestions(device, [0]);
    device.app.scope.serverClock.suspend();
    device.setClockOffset(30 * MINUTE_MS);
    device.app.scope.serverClock.resume();
    expect(getRemainingMs(device)).toBeLessThan(0);

    device.setOnline(true);
    await advanceTime();

    expect(getRemainingMs(device)).toBe(10 * MINUTE_MS);
    expect(server.getAttempt()).toMatchObject({ status: 'in_progress', answers: { q1: 0 } });
  });

  it('corrects an estimate that is ahead from a not_due reply', async () => {
    const { device } = await startScenario();
    device.app.scope.serverClock.setTime(Date.now() + 30 * MINUTE_MS);
    await advanceTime();
    expect(getRemainingMs(device)).toBe(10 * MINUTE_MS);
  });

  it('finalizes after a denied write when the estimate is behind', async () => {
    const { server, device } = await startScenario();
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);

    await answerQuestions(device, [0]);

    expect(server.getAttempt()).toMatchObject({ status: 'auto_submitted', score: 0 });
    expect(getLostQuestionNumbers(device)).toEqual([1]);
  });
});

describe('timed sections', () => {
  const startWithSections = () => startScenario({ durationMin: 90, sections: FIVE_SECTIONS });

  it('shrink to 6 minutes each after a start 30 minutes before closing', async () => {
    const closesAt = Date.now() + 30 * MINUTE_MS;
    const { device } = await startScenario({ durationMin: 90, sections: FIVE_SECTIONS, closesAt });
    const durations = getLocalAttempt(device)!.sections.map(
      ({ startsAt, endsAt }) => endsAt - startsAt,
    );
    expect(durations).toEqual(Array(5).fill(6 * MINUTE_MS));
  });

  it('allow no moving on early', async () => {
    const { device } = await startWithSections();
    device.app.actions.openQuestion(TEST_ID, 10);
    expect(getLocalAttempt(device)?.questionIndex).toBe(0);
  });

  it('allow no going back', async () => {
    const { device } = await startWithSections();
    await advanceTime(18 * MINUTE_MS);
    device.app.actions.openQuestion(TEST_ID, 10);
    device.app.actions.openQuestion(TEST_ID, 9);
    expect(getLocalAttempt(device)?.questionIndex).toBe(10);
  });

  it('lock the current question when its section ends', async () => {
    const { device } = await startWithSections();
    await advanceTime(18 * MINUTE_MS);
    device.app.actions.selectOption(TEST_ID, 0);
    expect(getLocalAttempt(device)?.responses.answers).toEqual({});
  });

  it('still sync an answer given offline in an earlier section', async () => {
    const { server, device } = await startWithSections();
    device.setOnline(false);
    await answerQuestions(device, [0]);
    await advanceTime(20 * MINUTE_MS);

    device.setOnline(true);
    await advanceTime();

    expect(server.getAttempt().answers).toEqual({ q1: 0 });
  });

  it('allow submitting the whole test in the first section', async () => {
    const { server, device } = await startWithSections();
    device.app.actions.submitAttempt(TEST_ID);
    await advanceTime();
    expect(server.getAttempt().status).toBe('submitted');
  });

  it('resume on another device in the active section', async () => {
    const { startOnNewDevice } = await startWithSections();
    await advanceTime(40 * MINUTE_MS);
    expect(getLocalAttempt(await startOnNewDevice())?.questionIndex).toBe(20);
  });
});

describe('time spent', () => {
  it('goes with the next write', async () => {
    const { server, device } = await startScenario();
    device.app.actions.setQuestionVisible(TEST_ID, true);
    await advanceTime(48 * SECOND_MS);

    await answerQuestions(device, { 1: 0 });

    expect(server.getAttempt().timeSpentMs).toEqual({ q1: 48 * SECOND_MS, q2: 0 });
  });

  it('leaves out the time for which the question was not visible', async () => {
    const { server, device } = await startScenario();
    const { actions } = device.app;
    actions.setQuestionVisible(TEST_ID, true);
    await advanceTime(10 * SECOND_MS);
    actions.setQuestionVisible(TEST_ID, false);
    await advanceTime(MINUTE_MS);
    actions.setQuestionVisible(TEST_ID, true);
    await advanceTime(5 * SECOND_MS);

    actions.submitAttempt(TEST_ID);
    await advanceTime();

    expect(server.getAttempt().timeSpentMs).toEqual({ q1: 15 * SECOND_MS });
  });
});
