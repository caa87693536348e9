import { SECOND_MS } from '@lamplight/domain';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/e2e';
import { buildQuestions } from '../support/questionFixtures';
import { closeTest, createAttempt, createPublishedTest, getAttempt } from '../support/testFactory';
import { getButton, getVisibleText } from './pages/common';
import {
  answerQuestions,
  expectQuestion,
  getOption,
  openResult,
  openTestsTab,
  startTest,
  submitTest,
} from './pages/takingTests';

/** The student has q1 correct, q2 wrong and q3 skipped. A classmate has all three correct. */
async function createSubmittedTest(backend: Backend) {
  const { batch, student } = await backend.createClassroom();
  const exam = await createPublishedTest(backend.firestore, {
    batchId: batch.id,
    questions: buildQuestions(3, index => ({
      subject: index === 0 ? 'Midwifery' : 'Pharmacology',
    })),
  });
  await createAttempt(backend.firestore, exam, {
    student,
    answers: { q1: 0, q2: 1 },
    timeSpentMs: { q1: SECOND_MS, q2: 48 * SECOND_MS },
  });
  await createAttempt(backend.firestore, exam, {
    student: await backend.createStudent(batch),
    answers: { q1: 0, q2: 0, q3: 0 },
    timeSpentMs: { q2: 30 * SECOND_MS },
  });
  return { batch, student, exam };
}

test("Review shows only the student's answers until the test is ranked", async ({
  backend,
  openDevice,
}) => {
  const { student, exam } = await createSubmittedTest(backend);
  const { page } = await openDevice(student);
  await openResult(page, exam.title);
  await getButton(page, 'Review answers').click();

  await expect(page.getByRole('group', { name: 'A. First option, Your answer' })).toBeVisible();
  await expect(page.getByRole('group', { name: /correct option/ })).toHaveCount(0);
  await closeTest(backend, exam);

  await expect(page.getByRole('group', { name: /correct option/ })).toBeVisible();
});

test('Review opens on the first wrong answer, with shares and times', async ({
  backend,
  openDevice,
}) => {
  const { student, exam } = await createSubmittedTest(backend);
  await closeTest(backend, exam);
  const { page } = await openDevice(student);
  await openResult(page, exam.title);

  await getButton(page, 'Review answers').click();

  await expectQuestion(page, 2);
  const name = 'B. Second option, wrong option, Your answer, chosen by 50% of the batch';
  await expect(page.getByRole('group', { name })).toBeVisible();
  await expect(page.getByText('Explanation 2')).toBeVisible();
  await expect(page.getByText('You took 48 s')).toBeVisible();
  await expect(page.getByText('Batch average 39 s')).toBeVisible();
});

test('a quiz with review on submit explains its questions at once', async ({
  backend,
  openDevice,
}) => {
  const { batch, student } = await backend.createClassroom();
  const exam = await createPublishedTest(backend.firestore, {
    batchId: batch.id,
    reviewPolicy: 'after_submit',
  });
  const { page } = await openDevice(student);
  await startTest(page, exam.title);
  await answerQuestions(page, [1]);
  await submitTest(page);

  await getButton(page, 'Review answers').click();

  await expect(page.getByText('Explanation 1')).toBeVisible();
});

test('Practice repeats the wrong and skipped questions, and leaves the attempt unchanged', async ({
  backend,
  openDevice,
}) => {
  const { student, exam } = await createSubmittedTest(backend);
  await closeTest(backend, exam);
  const attempt = await getAttempt(backend.firestore, exam, student);
  const { page } = await openDevice(student);
  await openResult(page, exam.title);
  await getButton(page, /^Practise your mistakes/).click();

  await getOption(page, 0).click();
  await expect(page.getByText('Explanation 2')).toBeVisible();
  await getButton(page, 'Next').click();
  await getOption(page, 3).click();
  await getButton(page, 'Finish').click();

  await expect(page.getByRole('img', { name: '1 of 2 correct' })).toBeVisible();
  expect(await getAttempt(backend.firestore, exam, student)).toEqual(attempt);
});

test('a missed test leads to practice with all of its questions', async ({
  backend,
  openDevice,
}) => {
  const { batch, exam } = await createSubmittedTest(backend);
  await closeTest(backend, exam);
  const { page } = await openDevice(await backend.createStudent(batch));
  await openTestsTab(page);

  await getButton(page, `Practise: ${exam.title}`).click();

  await expect(page.getByRole('heading', { name: 'Question 1 of 3' })).toBeVisible();
});

test('"Ask a doubt" in Review carries the question to the form', async ({
  backend,
  openDevice,
}) => {
  const { student, exam } = await createSubmittedTest(backend);
  const { page } = await openDevice(student);
  await openResult(page, exam.title);
  await getButton(page, 'Review answers').click();

  await getButton(page, 'Ask a doubt').click();

  await expect(page.getByRole('heading', { name: 'Review' })).toBeHidden();
  await expect(getVisibleText(page, 'Question text 1', { exact: false })).toBeVisible();
});
