import type { Test } from '@lamplight/domain';
import { questionBank } from '../../dev/seed/questionBank';
import { listDocuments } from '../../functions/src/common/documents';
import { getPaper } from '../../functions/src/tests/paper';
import { formatPaper } from '../support/draftFactory';
import { expect, test } from '../support/e2e';
import { createAttempt } from '../support/testFactory';
import { chooseRadio, pressButton } from './pages/common';
import { importPaper, publishDraft, startNewTest } from './pages/authoring';
import {
  confirmRegrade,
  expectRankList,
  getStat,
  openReport,
  toggleOptions,
} from './pages/reports';
import {
  answerQuestions,
  expectRank,
  expectScore,
  startTest,
  submitTest,
} from './pages/takingTests';

const TITLE = 'NORCET Mock 11';
const QUESTIONS = questionBank.slice(0, 100);
const TRUE_INDEXES = QUESTIONS.map(question => question.correctIndex);

// The paper is published with a wrong key for question 1.
const TRUE_INDEX = TRUE_INDEXES[0];
const WRONG_INDEX = (TRUE_INDEX + 1) % 4;
const PAPER = formatPaper([{ ...QUESTIONS[0], correctIndex: WRONG_INDEX }, ...QUESTIONS.slice(1)]);

/** Answers question 1 with `firstIndex`, and the next `correctCount` questions correctly. */
function buildAnswerSheet(firstIndex, correctCount) {
  return [firstIndex, ...TRUE_INDEXES.slice(1, 1 + correctCount)];
}

const CLASSMATE_SHEETS = {
  'Zoya Khan': buildAnswerSheet(TRUE_INDEX, 90),
  'Neha Singh': buildAnswerSheet(TRUE_INDEX, 60),
  'Ravi Patel': buildAnswerSheet(WRONG_INDEX, 4),
  'Joseph Thomas': buildAnswerSheet(WRONG_INDEX, 3),
};

test('a mock of 100 questions is imported, taken, closed, regraded and reranked', async ({
  backend,
  openDevice,
}) => {
  const { firestore } = backend;
  const teacher = await backend.createUser('teacher');
  const batch = await backend.createBatch({ teachers: [teacher] });
  const student = await backend.createStudent(batch, { name: 'Asha Verma' });
  const { page: teacherPage } = await openDevice(teacher);
  const { page: studentPage } = await openDevice(student);

  const mock = await test.step('the teacher publishes the paper in five sections', async () => {
    await startNewTest(teacherPage, { title: TITLE, preset: 'NORCET Prelims' });
    await importPaper(teacherPage, PAPER);
    await publishDraft(teacherPage);
    const [publishedTest] = await listDocuments<Test>(
      firestore.collection('tests').where('batchId', '==', batch.id),
    );
    expect(publishedTest.sections).toHaveLength(5);
    return publishedTest;
  });

  await test.step('the student and four classmates take it', async () => {
    await startTest(studentPage, TITLE);
    await answerQuestions(studentPage, buildAnswerSheet(TRUE_INDEX, 4));
    await submitTest(studentPage);
    await expectScore(studentPage, '3.67', 100);

    const { questions } = await getPaper(firestore, mock.id);
    for (const [name, sheet] of Object.entries(CLASSMATE_SHEETS)) {
      await createAttempt(firestore, mock, {
        student: await backend.createStudent(batch, { name }),
        answers: Object.fromEntries(sheet.map((answer, index) => [questions[index].id, answer])),
      });
    }
  });

  await test.step('the sweep ranks it at its closing time', async () => {
    await openReport(teacherPage, TITLE);
    await firestore.doc(`tests/${mock.id}`).update({ closesAt: Date.now() });
    await expect(getStat(teacherPage, 'Took the test', '5/5')).toBeVisible();
    await expectRank(studentPage, 5, 5);
  });

  await test.step('the teacher corrects the flagged key after a preview', async () => {
    await pressButton(teacherPage, 'Correct key and regrade');
    await toggleOptions(teacherPage, 'ABCD'[TRUE_INDEX], 'ABCD'[WRONG_INDEX]);
    await pressButton(teacherPage, 'Preview changes');
    await expect(getStat(teacherPage, 'Scores go up', 3)).toBeVisible();
    await expect(getStat(teacherPage, 'Scores go down', 2)).toBeVisible();
    await expect(getStat(teacherPage, 'Ranks change', 3)).toBeVisible();
    await confirmRegrade(teacherPage);
  });

  await test.step('both see the new ranks', async () => {
    await chooseRadio(teacherPage, 'Students');
    await expectRankList(teacherPage, [
      ['Zoya Khan', 1, '91'],
      ['Neha Singh', 2, '61'],
      ['Asha Verma', 3, '5'],
      ['Ravi Patel', 4, '3.67'],
      ['Joseph Thomas', 5, '2.67'],
    ]);
    await expectScore(studentPage, '5', 100);
    await expectRank(studentPage, 3, 5);
    await expect(studentPage.getByText(/from 3\.67 to 5/)).toBeVisible();
  });
});
