import { AppError, countAnswers, MINUTE_MS, SECOND_MS } from '@lamplight/domain';
import {
  advanceTime,
  answerQuestions,
  getLocalAttempt,
  getLostQuestionNumbers,
  startScenario,
  TEST_ID,
} from '../../../tests/support/attemptScenario';
import { buildQuestions } from '../../../tests/support/questionFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const neverSettle = () => new Promise<never>(() => undefined);

describe('saving', () => {
  it('sends only the changed answer', async () => {
    const { server, device } = await startScenario();
    await answerQuestions(device, { 0: 1 });
    const saveResponses = jest.spyOn(server.attempts, 'saveResponses');

    await answerQuestions(device, { 1: 2 });

    expect(saveResponses.mock.calls.map(([, changes]) => changes.answers)).toEqual([{ q2: 2 }]);
  });

  it('sends no request for a change of question', async () => {
    const { server, device } = await startScenario();
    const saveResponses = jest.spyOn(server.attempts, 'saveResponses');
    device.app.actions.setQuestionVisible(TEST_ID, true);
    await advanceTime(SECOND_MS);

    device.app.actions.openQuestion(TEST_ID, 1);
    await advanceTime(MINUTE_MS);

    expect(saveResponses).not.toHaveBeenCalled();
  });

  it('saves a cleared answer as null', async () => {
    const { server, device } = await startScenario();
    await answerQuestions(device, { 0: 1 });
    await answerQuestions(device, { 0: null });
    expect(server.getAttempt().answers).toEqual({ q1: null });
  });

  it('saves a flag', async () => {
    const { server, device } = await startScenario();
    device.app.actions.toggleFlag(TEST_ID);
    await advanceTime();
    expect(server.getAttempt().flags).toEqual({ q1: true });
  });

  it('sends an answer that changed while the previous one was in flight', async () => {
    const { server, device } = await startScenario();
    device.app.actions.selectOption(TEST_ID, 1);
    device.app.actions.selectOption(TEST_ID, 2);
    await advanceTime();
    expect(server.getAttempt().answers).toEqual({ q1: 2 });
  });

  it('keeps one write in flight at a time', async () => {
    const { server, device } = await startScenario();
    const saveResponses = jest.spyOn(server.attempts, 'saveResponses');
    saveResponses.mockImplementation(neverSettle);
    await answerQuestions(device, [0, 0, 0]);
    expect(saveResponses).toHaveBeenCalledTimes(1);
  });

  it('retries a failed write', async () => {
    const { server, device } = await startScenario();
    jest.spyOn(server.attempts, 'saveResponses').mockRejectedValueOnce(new Error('internal'));
    await answerQuestions(device, { 0: 1 });

    await advanceTime(SECOND_MS);

    expect(server.getAttempt().answers).toEqual({ q1: 1 });
  });

  it('sends 20 offline answers on reconnect', async () => {
    const { server, device } = await startScenario();
    device.setOnline(false);
    await answerQuestions(device, Array(20).fill(0));

    device.setOnline(true);
    await advanceTime();

    expect(countAnswers(server.getAttempt())).toBe(20);
  });

  it('reports unsynced answers for the sign-out warning', async () => {
    const { device } = await startScenario();
    device.setOnline(false);
    await answerQuestions(device, [0, 0]);
    expect(device.app.scope.unsentCountStore.getState()).toEqual({ attempts: 2 });
  });
});

describe('a kill', () => {
  it.each([true, false])(
    'keeps 40 answers, the question and the deadline when isOnline is %s',
    async isOnline => {
      const { server, device } = await startScenario();
      device.setOnline(isOnline);
      await answerQuestions(device, Array(40).fill(0));

      await device.restartApp();

      const attempt = getLocalAttempt(device)!;
      expect(countAnswers(attempt.responses)).toBe(40);
      expect(attempt).toMatchObject({ questionIndex: 39, deadline: server.getAttempt().deadline });
    },
  );

  it('does not lose the write that was in flight', async () => {
    const { server, device } = await startScenario();
    jest.spyOn(server.attempts, 'saveResponses').mockImplementationOnce(neverSettle);
    await answerQuestions(device, { 0: 1 });

    await device.restartApp();
    await advanceTime();

    expect(server.getAttempt().answers).toEqual({ q1: 1 });
  });

  it('recovers an unreadable paper, with the unsynced answers', async () => {
    const { server, device } = await startScenario();
    device.setOnline(false);
    await answerQuestions(device, { 0: 1 });
    await device.storage.setItem(`users/asha/papers/${TEST_ID}`, '{corrupt');
    await device.restartApp();
    device.setOnline(true);

    await device.app.sync.startAttempt(TEST_ID);
    await advanceTime();

    expect(device.app.store.getQuestions(TEST_ID)).toHaveLength(50);
    expect(server.getAttempt().answers).toEqual({ q1: 1 });
  });
});

describe('submitting', () => {
  it('sends one request for two taps', async () => {
    const { server, device } = await startScenario();
    const callFunction = jest.spyOn(server, 'callFunction');

    device.app.actions.submitAttempt(TEST_ID);
    device.app.actions.submitAttempt(TEST_ID);
    await advanceTime(MINUTE_MS);

    expect(callFunction.mock.calls.map(([name]) => name)).toEqual(['submitAttempt']);
  });

  it('removes the local attempt and its paper', async () => {
    const { device } = await startScenario();
    device.app.actions.submitAttempt(TEST_ID);
    await advanceTime();

    expect(getLocalAttempt(device)).toBeUndefined();
    expect(await device.storage.getItem(`users/asha/papers/${TEST_ID}`)).toBeNull();
  });

  it('queues offline, through a kill, and sends on reconnect', async () => {
    const { server, device } = await startScenario();
    device.setOnline(false);
    await answerQuestions(device, [0, 0, 1]);
    device.app.actions.submitAttempt(TEST_ID);
    await advanceTime();
    await device.restartApp();
    expect(getLocalAttempt(device)?.status).toBe('submitting');

    device.setOnline(true);
    await advanceTime();

    expect(server.getAttempt()).toMatchObject({ status: 'submitted', score: 7 });
  });

  it('does not wait for a write that stays pending', async () => {
    const { server, device } = await startScenario();
    jest.spyOn(server.attempts, 'saveResponses').mockImplementation(neverSettle);
    await answerQuestions(device, [0]);

    device.app.actions.submitAttempt(TEST_ID);
    await advanceTime();

    expect(server.getAttempt()).toMatchObject({ status: 'submitted', score: 4 });
    expect(getLostQuestionNumbers(device)).toBeUndefined();
  });

  it('still saves the answers while submitAttempt keeps failing', async () => {
    const { server, device } = await startScenario();
    device.setOnline(false);
    await answerQuestions(device, [0]);
    device.app.actions.submitAttempt(TEST_ID);
    jest.spyOn(server, 'callFunction').mockRejectedValue(new AppError('unknown', 'outage'));

    device.setOnline(true);
    await advanceTime();

    expect(server.getAttempt().answers).toEqual({ q1: 0 });
  });

  it('ignores an answer after the submission is queued', async () => {
    const { device } = await startScenario();
    device.setOnline(false);
    device.app.actions.submitAttempt(TEST_ID);
    await answerQuestions(device, [0]);
    expect(getLocalAttempt(device)?.responses.answers).toEqual({});
  });
});

describe('question images', () => {
  function startWithImages(download: jest.Mock) {
    return startScenario({
      questions: buildQuestions(3, index => ({ imageUrl: index > 0 ? `memory://${index}` : null })),
      services: {
        mediaStore: { getUrl: async url => url },
        fileStore: { download, remove: async () => undefined },
      },
    });
  }

  it('downloads every image at the start', async () => {
    const { device } = await startWithImages(jest.fn());
    expect(getLocalAttempt(device)?.downloadedImageIds).toEqual(['q2', 'q3']);
  });

  it('continues past a failed download, and retries it', async () => {
    const { device } = await startWithImages(jest.fn().mockRejectedValueOnce(new Error('reset')));
    await advanceTime(SECOND_MS);
    expect(getLocalAttempt(device)?.downloadedImageIds).toEqual(['q3', 'q2']);
  });
});
