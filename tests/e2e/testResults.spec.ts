import { expect, test } from '../support/e2e';
import { buildAnswers } from '../support/performanceFactory';
import { createAttempt, createPublishedTest } from '../support/testFactory';
import { getButton } from './pages/common';
import {
  answerQuestions,
  expectRank,
  expectScore,
  openResult,
  startTest,
} from './pages/takingTests';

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
  const batch = await backend.createBatch();
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id });
  const entries = [
    { answers: buildAnswers(3), rank: 1, percentile: 100 },
    { answers: { q1: 0, q2: 0, q3: 1 }, rank: 2, percentile: 50 },
    { answers: { q1: 1, q2: 0, q3: 0 }, rank: 2, percentile: 50 },
    { answers: buildAnswers(1), rank: 4, percentile: 25 },
    { answers: buildAnswers(0, 1), rank: 5, percentile: 0 },
  ];
  const results = [];
  for (const { answers, ...expected } of entries) {
    const student = await backend.createStudent(batch);
    await createAttempt(backend.firestore, exam, { student, answers });
    results.push({ student, ...expected });
  }

  // The dev server's sweep closes and ranks the test.
  await backend.firestore.doc(`tests/${exam.id}`).update({ closesAt: Date.now() });

  for (const { student, rank, percentile } of results) {
    const { page, closeApp } = await openDevice(student);
    await openResult(page, exam.title);
    await expectRank(page, rank, 5);
    await expect(page.getByRole('group', { name: `Percentile: ${percentile}` })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Batch average: 5.8' })).toBeVisible();
    await closeApp();
  }
});
