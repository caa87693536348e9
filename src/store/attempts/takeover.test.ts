import {
  advanceTime,
  answerQuestions,
  getLocalAttempt,
  getLostQuestionNumbers,
  startScenario,
  TEST_ID,
} from '../../../tests/support/attemptScenario';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The phone answers q1 and q2 offline, while a tablet takes over and answers q1 differently. */
async function startConflict() {
  const { server, device: phone, startOnNewDevice } = await startScenario();
  phone.setOnline(false);
  await answerQuestions(phone, [1, 1]);
  const tablet = await startOnNewDevice();
  await answerQuestions(tablet, [2]);
  return { server, phone, tablet };
}

it('resumes on a second device at the first unanswered question', async () => {
  const { device, startOnNewDevice } = await startScenario();
  await answerQuestions(device, [0, 3]);

  const tablet = await startOnNewDevice();

  expect(getLocalAttempt(tablet)).toMatchObject({
    questionIndex: 2,
    responses: { answers: { q1: 0, q2: 3 } },
  });
});

it('deactivates the first device at once', async () => {
  const { device, startOnNewDevice } = await startScenario();
  await startOnNewDevice();
  expect(getLocalAttempt(device)?.status).toBe('inactive');
});

it('learns of the takeover from a denied write when the listener is silent', async () => {
  const { server, device, startOnNewDevice } = await startScenario();
  jest.spyOn(server.attempts, 'subscribeToTakeover').mockReturnValue(() => () => undefined);
  await device.restartApp();
  await startOnNewDevice();

  await answerQuestions(device, [1]);

  expect(getLocalAttempt(device)?.status).toBe('inactive');
});

it("sends none of the first device's offline answers before it continues", async () => {
  const { server, phone } = await startConflict();
  phone.setOnline(true);
  await advanceTime();
  expect(server.getAttempt().answers).toEqual({ q1: 2 });
});

it('continues with unsynced answers only for questions that have no saved answer', async () => {
  const { server, phone } = await startConflict();
  phone.setOnline(true);
  await advanceTime();

  const { replacedAnswerCount } = await phone.app.sync.startAttempt(TEST_ID);
  await advanceTime();

  expect(server.getAttempt().answers).toEqual({ q1: 2, q2: 1 });
  expect(getLocalAttempt(phone)?.responses.answers).toEqual({ q1: 2, q2: 1 });
  expect(replacedAnswerCount).toBe(1);
});

it('cancels a queued submission from a device that was replaced', async () => {
  const { server, phone } = await startConflict();
  phone.app.actions.submitAttempt(TEST_ID);

  phone.setOnline(true);
  await advanceTime();

  expect(server.getAttempt().status).toBe('in_progress');
  expect(getLocalAttempt(phone)?.status).toBe('inactive');
});

it('leaves the score unchanged by answers from another device after a submission', async () => {
  const { server, phone, tablet } = await startConflict();
  tablet.app.actions.submitAttempt(TEST_ID);
  await advanceTime();

  phone.setOnline(true);
  await advanceTime();

  expect(server.getAttempt()).toMatchObject({ status: 'submitted', score: -1 });
  expect(getLostQuestionNumbers(phone)).toEqual([1, 2]);
});
