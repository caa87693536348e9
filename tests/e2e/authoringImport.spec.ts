import { questionBank } from '../../dev/seed/questionBank';
import { test } from '../support/authorFixture';
import { buildDraftQuestions, formatPaper } from '../support/draftFactory';
import { expect } from '../support/e2e';
import { chooseFile, chooseRadio, fillField, openTab, pressButton } from './pages/common';
import {
  fillQuestion,
  importPaper,
  openDraft,
  openImport,
  publishDraft,
  startNewTest,
} from './pages/authoring';

test('a pasted NORCET mock is published with five sections and its key', async ({ author }) => {
  const questions = questionBank.slice(0, 100);
  await startNewTest(author.page, { title: 'Mock 11', preset: 'NORCET Prelims' });
  await importPaper(author.page, formatPaper(questions));
  await publishDraft(author.page);

  expect(await author.getTest()).toMatchObject({
    title: 'Mock 11',
    durationMin: 90,
    negativeMark: 1 / 3,
    sections: Array(5).fill({ questionCount: 20, durationMin: 18 }),
  });
  expect(await author.getPaper()).toMatchObject(
    questions.map(({ correctIndex, ...question }) => ({
      ...question,
      correctIndexes: [correctIndex],
    })),
  );
});

test('the rows of a CSV file are fixed in place', async ({ author }) => {
  const { page } = author;
  const rows = [
    'Question,A,B,Answer',
    'First?,x,y,A',
    'Second?,Fluids, in sips,Solids,A',
    'Third?,x,y,',
  ];
  await startNewTest(page, { title: 'From a file' });
  await openImport(page);
  await chooseFile(page.getByRole('button', { name: 'Choose a file' }), {
    name: 'paper.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
  await expect(page.getByText('1 ready, 2 need attention')).toBeVisible();

  await chooseRadio(page, 'B. y');
  await pressButton(page, 'Fix: Line 3');
  await fillQuestion(page, {
    text: 'Second?',
    options: ['Fluids, in sips', 'Solids'],
    correctIndex: 0,
  });
  await pressButton(page, 'Looks right');
  await pressButton(page, 'Add 3 questions');
  await publishDraft(page);

  expect(await author.getPaper()).toMatchObject([
    { correctIndexes: [0] },
    { options: ['Fluids, in sips', 'Solids'], correctIndexes: [0] },
    { correctIndexes: [1] },
  ]);
});

test('a file that is not UTF-8 is refused with the cause', async ({ author: { page } }) => {
  await startNewTest(page, { title: 'From a file' });
  await openImport(page);

  await chooseFile(page.getByRole('button', { name: 'Choose a file' }), {
    name: 'paper.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('1. Which?', 'utf16le'),
  });

  await expect(page.getByText("That file isn't UTF-8 text")).toBeVisible();
});

test('a paper without a key gets one from a pasted list and a tap', async ({ author }) => {
  const { page } = author;
  await startNewTest(page, { title: 'From Word' });
  await importPaper(
    page,
    formatPaper(buildDraftQuestions(3).map(question => ({ ...question, correctIndex: null }))),
  );

  await pressButton(page, 'Paste key');
  await fillField(page, 'Key list', '1-b 2-d');
  await pressButton(page, 'Set 2 answers');
  await chooseRadio(page, 'Question 3, C. Charlie');
  await pressButton(page, 'Done');
  await publishDraft(page);

  expect((await author.getPaper()).map(question => question.correctIndexes)).toEqual([
    [1],
    [3],
    [2],
  ]);
});

test('an import continues after a killed app', async ({ author: { device, page } }) => {
  await openTab(page, 'Tests');
  await pressButton(page, 'New test');
  await openImport(page);
  await fillField(page, 'Or paste the paper', formatPaper(buildDraftQuestions(2)));
  await pressButton(page, 'Check questions');

  await device.restartApp();
  await openDraft(page, 'Untitled test');
  await pressButton(page, 'Continue your import');
  await pressButton(page, 'Add 2 questions');

  await expect(page.getByRole('radio', { name: 'Questions 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue your import' })).toBeHidden();
});
