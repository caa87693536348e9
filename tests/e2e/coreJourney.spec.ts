import { MINUTE_MS } from '@lamplight/domain';
import { buildDraftQuestions } from '../support/draftFactory';
import { expect, test } from '../support/e2e';
import { createUniqueId } from '../support/testProject';
import { fillField, pressButton } from './pages/common';
import {
  completeStudentProfile,
  enrolOpenPerson,
  openPerson,
  signUpWithEmail,
} from './pages/account';
import { fillQuestion, publishDraft, startNewTest } from './pages/authoring';
import {
  answerQuestions,
  expectAnswersSaved,
  expectRank,
  expectScore,
  startTest,
} from './pages/takingTests';

const TITLE = 'First test';

test('a new student is enrolled, takes a new test, and is auto-submitted, scored and ranked', async ({
  backend,
  openDevice,
}) => {
  test.setTimeout(5 * MINUTE_MS);
  const teacher = await backend.createUser('teacher');
  const batch = await backend.createBatch({
    name: `0 ${createUniqueId('batch')}`,
    teachers: [teacher],
  });
  const email = `${createUniqueId('new')}@lamplight.test`;
  const { page: studentPage } = await openDevice();

  await test.step('the student signs up', async () => {
    await signUpWithEmail(studentPage, email);
    await completeStudentProfile(studentPage, 'Nila Raman');
  });

  await test.step('an admin enrols the student', async () => {
    const { page } = await openDevice(await backend.createUser('admin'));
    await openPerson(page, email);
    await enrolOpenPerson(page, batch.name);
  });

  await test.step('the teacher writes and publishes a one-minute test', async () => {
    const { page } = await openDevice(teacher);
    await startNewTest(page, { title: TITLE });
    await fillField(page, 'Minutes', '1');
    await fillField(page, 'Negative marks', '1');
    await pressButton(page, 'Add questions');
    for (const [index, question] of buildDraftQuestions(3).entries()) {
      await pressButton(page, index === 0 ? 'Write a question' : 'Add next');
      await fillQuestion(page, question);
      await fillField(page, 'Marks', '4');
    }
    await pressButton(page, 'Done');
    await publishDraft(page);
  });

  await test.step('the student answers two correctly and one wrongly, and runs out of time', async () => {
    await startTest(studentPage, TITLE);
    await answerQuestions(studentPage, [0, 1, 3]);
    await expectAnswersSaved(studentPage);
    await expect(studentPage.getByText("Time's up").first()).toBeVisible({
      timeout: 2 * MINUTE_MS,
    });
    await expectScore(studentPage, '7', 12);
  });

  await test.step('the test closes, and the student is ranked', async () => {
    const tests = await backend.firestore
      .collection('tests')
      .where('batchId', '==', batch.id)
      .get();
    await tests.docs[0].ref.update({ closesAt: Date.now() });
    await expectRank(studentPage, 1, 1);
  });
});
