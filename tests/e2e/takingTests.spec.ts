import { MINUTE_MS, SECOND_MS } from '@lamplight/domain';
import { expect, test } from '../support/e2e';
import { createAttempt, createPublishedTest, getAttempt } from '../support/testFactory';
import {
  answerQuestions,
  confirmStart,
  expectAnswersSaved,
  expectRank,
  expectScore,
  getButton,
  openInstructions,
  startTest,
  submitTest,
} from './pages/takingTests';

const REMAINING_MS = 15 * SECOND_MS;
const AUTO_SUBMIT_TIMEOUT_MS = 45 * SECOND_MS;

test('acceptance 4: a 10-minute test has its deadline 10 minutes after the start', async ({
  backend,
  openDevice,
}) => {
  const { batch, student } = await backend.createClassroom();
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id, durationMin: 10 });
  const { page } = await openDevice(student);

  await startTest(page, exam.title);

  await expect(page.getByRole('timer')).toHaveText(/^(10:00|09:[45]\d)$/);
  const { startedAt, deadline } = await getAttempt(backend.firestore, exam, student);
  expect(deadline - startedAt).toBe(10 * MINUTE_MS);
});

test('acceptance 4: an attempt is auto-submitted and scored at 10 minutes with the app open', async ({
  backend,
  openDevice,
}) => {
  const { batch, student } = await backend.createClassroom();
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id, durationMin: 10 });
  const { page } = await openDevice(student);
  await openInstructions(page, exam.title);
  // The attempt is backdated, so that only its last seconds pass in real time.
  const startedAt = Date.now() - 10 * MINUTE_MS + REMAINING_MS;
  await createAttempt(backend.firestore, exam, { student, startedAt, submittedAt: null });

  await confirmStart(page);
  await answerQuestions(page, [0]);

  await expect(page.getByText('Auto-submitted')).toBeVisible({ timeout: AUTO_SUBMIT_TIMEOUT_MS });
  await expectScore(page, '4', 12);
  expect(await getAttempt(backend.firestore, exam, student)).toMatchObject({
    status: 'auto_submitted',
    submittedAt: startedAt + 10 * MINUTE_MS,
  });
});

test('acceptance 4: an attempt is auto-submitted and scored with the app closed', async ({
  backend,
  openDevice,
}) => {
  const { batch, student } = await backend.createClassroom();
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id, durationMin: 10 });
  const device = await openDevice(student);
  await openInstructions(device.page, exam.title);
  const startedAt = Date.now() - 10 * MINUTE_MS + REMAINING_MS;
  await createAttempt(backend.firestore, exam, { student, startedAt, submittedAt: null });
  await confirmStart(device.page);
  await answerQuestions(device.page, [0]);
  await expectAnswersSaved(device.page);

  await device.closeApp();
  await expect
    .poll(() => getAttempt(backend.firestore, exam, student), { timeout: AUTO_SUBMIT_TIMEOUT_MS })
    .toMatchObject({ status: 'auto_submitted', score: 4 });
  await device.restartApp();

  await expect(device.page.getByText('Auto-submitted')).toBeVisible();
  await expectScore(device.page, '4', 12);
});

test('acceptance 5: two correct answers and one wrong, at 4 marks and penalty 1, score 7', async ({
  backend,
  openDevice,
}) => {
  const { batch, student } = await backend.createClassroom();
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id });
  const { page } = await openDevice(student);
  await startTest(page, exam.title);

  await answerQuestions(page, [0, 0, 1]);
  await getButton(page, 'Finish').click();
  await getButton(page, 'Submit').click();

  await expectScore(page, '7', 12);
  await expect(page.getByRole('group', { name: 'Accuracy: 67%' })).toBeVisible();
  await expect(page.getByText('1 mark lost to negative marking')).toBeVisible();
});

test('acceptance 6: each of five Results shows a rank after closing, and a tie shares one', async ({
  backend,
  openDevice,
}) => {
  test.slow();
  const batch = await backend.createBatch();
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id });
  const entries = [
    { answers: [0, 0, 0], rank: 1, percentile: 100 },
    { answers: [0, 0, 1], rank: 2, percentile: 50 },
    { answers: [1, 0, 0], rank: 2, percentile: 50 },
    { answers: [0], rank: 4, percentile: 25 },
    { answers: [1], rank: 5, percentile: 0 },
  ];
  const results = [];
  for (const entry of entries) {
    const { page } = await openDevice(await backend.createStudent(batch));
    await startTest(page, exam.title);
    await answerQuestions(page, entry.answers);
    await submitTest(page);
    results.push({ ...entry, page });
  }

  // The dev server's sweep closes and ranks the test.
  await backend.firestore.doc(`tests/${exam.id}`).update({ closesAt: Date.now() });

  for (const { page, rank, percentile } of results) {
    await expectRank(page, rank, 5);
    await expect(page.getByRole('group', { name: `Percentile: ${percentile}` })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Batch average: 5.8' })).toBeVisible();
  }
});
