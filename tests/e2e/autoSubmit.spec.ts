import { MINUTE_MS, SECOND_MS } from '@lamplight/domain';
import { expect, test } from '../support/e2e';
import { createExam } from '../support/examScenario';
import {
  answerQuestions,
  confirmStart,
  expectAnswersSaved,
  expectScore,
  openInstructions,
  startTest,
} from './pages/takingTests';

const REMAINING_MS = 15 * SECOND_MS;
const AUTO_SUBMIT_TIMEOUT_MS = 45 * SECOND_MS;

test('acceptance 4: a 10-minute test has its deadline 10 minutes after the start', async ({
  backend,
  openDevice,
}) => {
  const { student, title, getSavedAttempt } = await createExam(backend, { durationMin: 10 });
  const { page } = await openDevice(student);

  await startTest(page, title);

  await expect(page.getByRole('timer')).toHaveText(/^(10:00|09:[45]\d)$/);
  const { startedAt, deadline } = await getSavedAttempt();
  expect(deadline - startedAt).toBe(10 * MINUTE_MS);
});

test('acceptance 4: an attempt is auto-submitted and scored at 10 minutes with the app open', async ({
  backend,
  openDevice,
}) => {
  const { student, title, backdateAttempt, getSavedAttempt } = await createExam(backend, {
    durationMin: 10,
  });
  const { page } = await openDevice(student);
  await openInstructions(page, title);
  const { startedAt } = await backdateAttempt(10 * MINUTE_MS - REMAINING_MS);

  await confirmStart(page);
  await answerQuestions(page, [0]);

  await expect(page.getByText('Auto-submitted')).toBeVisible({ timeout: AUTO_SUBMIT_TIMEOUT_MS });
  await expectScore(page, '4', 12);
  expect(await getSavedAttempt()).toMatchObject({
    status: 'auto_submitted',
    submittedAt: startedAt + 10 * MINUTE_MS,
  });
});

test('acceptance 4: an attempt is auto-submitted and scored with the app closed', async ({
  backend,
  openDevice,
}) => {
  const { student, title, backdateAttempt, getSavedAttempt } = await createExam(backend, {
    durationMin: 10,
  });
  const device = await openDevice(student);
  await openInstructions(device.page, title);
  await backdateAttempt(10 * MINUTE_MS - REMAINING_MS);
  await confirmStart(device.page);
  await answerQuestions(device.page, [0]);
  await expectAnswersSaved(device.page);

  await device.closeApp();
  await expect
    .poll(getSavedAttempt, { timeout: AUTO_SUBMIT_TIMEOUT_MS })
    .toMatchObject({ status: 'auto_submitted', score: 4 });
  await device.restartApp();

  await expect(device.page.getByText('Auto-submitted')).toBeVisible();
  await expectScore(device.page, '4', 12);
});

test('Result names the answers that missed the deadline offline', async ({
  backend,
  openDevice,
}) => {
  const { student, title, backdateAttempt } = await createExam(backend);
  const device = await openDevice(student);
  const { page } = device;
  await openInstructions(page, title);
  await backdateAttempt(10 * MINUTE_MS - REMAINING_MS);
  await confirmStart(page);
  await device.goOffline();
  await answerQuestions(page, [null, 0]);

  await expect(page.getByRole('heading', { name: "Time's up" })).toBeVisible();
  await device.goOnline();

  await expectScore(page, '0', 12);
  await expect(page.getByText("Your last change to question 2 wasn't counted.")).toBeVisible();
});
