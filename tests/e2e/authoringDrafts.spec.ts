import { test } from '../support/authorFixture';
import { buildDraftQuestion, buildDraftQuestions, formatPaper } from '../support/draftFactory';
import { expect } from '../support/e2e';
import { chooseFile, fillField, pressButton } from './pages/common';
import {
  fillQuestion,
  importPaper,
  openDraft,
  publishDraft,
  startNewTest,
} from './pages/authoring';

test('a written question is published with its image', async ({ author }) => {
  const { page } = author;
  await startNewTest(page, { title: 'With an image' });
  await pressButton(page, 'Add questions');
  await pressButton(page, 'Write a question');
  await fillQuestion(page, buildDraftQuestion(1));
  await chooseFile(page.getByRole('button', { name: 'Add image' }), {
    name: 'ecg.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await expect
    .poll(async () => (await author.getSavedContent())?.questions[0]?.imageUrl)
    .toBeTruthy();
  await pressButton(page, 'Done');
  await publishDraft(page);

  expect(await author.getPaper()).toMatchObject([
    {
      text: 'Question text 2',
      correctIndexes: [1],
      imageUrl: expect.stringContaining(`users/${author.teacher.id}/`),
    },
  ]);
});

test('a question that was added and left empty is removed', async ({ author }) => {
  await author.openStoredDraft();
  await pressButton(author.page, 'Write a question');
  await pressButton(author.page, 'Done');

  await expect(author.page.getByRole('radio', { name: 'Questions 3' })).toBeVisible();
});

test('offline edits survive a killed app and sync on reconnect', async ({ author }) => {
  const { device, page } = author;
  await expect(page.getByRole('tab', { name: 'Tests' })).toBeVisible();
  await device.goOffline();
  await startNewTest(page, { title: 'Written on the train' });
  await importPaper(page, formatPaper(buildDraftQuestions(40)));
  await expect(page.getByRole('radio', { name: 'Questions 40' })).toBeVisible();

  await device.restartApp();
  await openDraft(page, 'Written on the train');
  await expect(page.getByRole('radio', { name: 'Questions 40' })).toBeVisible();
  await device.goOnline();

  await expect.poll(async () => (await author.getSavedContent())?.questions.length).toBe(40);
});

test('edits on two devices end as two drafts', async ({ author, backend, openDevice }) => {
  const { device, page, teacher } = author;
  await author.openStoredDraft({ questions: [] });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await device.goOffline();
  await fillField(page, 'Title', 'From the phone');
  const tablet = await openDevice(teacher);
  await openDraft(tablet.page, 'Weekly test');
  await fillField(tablet.page, 'Title', 'From the tablet');
  await expect.poll(async () => (await author.getSavedContent()).title).toBe('From the tablet');

  await device.goOnline();
  await pressButton(page, 'Keep as a separate draft');

  const drafts = backend.firestore.collection('testDrafts').where('authorId', '==', teacher.id);
  await expect
    .poll(async () => (await drafts.get()).docs.map(draft => draft.get('content.title')).sort())
    .toEqual(['From the phone', 'From the tablet']);
});

test('questions are moved, duplicated and deleted', async ({ author }) => {
  const { page } = author;
  await author.openStoredDraft();

  await pressButton(page, 'Actions for question 3');
  await pressButton(page, 'Move to a position');
  await fillField(page, 'New position', '1');
  await pressButton(page, 'Move');
  await pressButton(page, 'Actions for question 2');
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete question 2?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await pressButton(page, 'Actions for question 1');
  await pressButton(page, 'Duplicate');

  await expect
    .poll(async () => (await author.getSavedContent()).questions.map(question => question.text))
    .toEqual(['Question text 3', 'Question text 3', 'Question text 2']);
});

test('a range of questions gets a subject and marks', async ({ author }) => {
  const { page } = author;
  await author.openStoredDraft();

  await pressButton(page, 'Subject, marks');
  await fillField(page, 'From question', '2');
  await fillField(page, 'Subject', 'Midwifery');
  await fillField(page, 'Marks', '4');
  await pressButton(page, 'Apply');

  await expect
    .poll(async () => (await author.getSavedContent()).questions)
    .toMatchObject([
      { subject: '', marks: 1 },
      ...Array(2).fill({ subject: 'Midwifery', marks: 4 }),
    ]);
});

test('a deleted draft leaves the server', async ({ author }) => {
  await author.openStoredDraft({ questions: [] });

  await pressButton(author.page, 'Delete draft');
  await pressButton(author.page, 'Delete');

  await expect.poll(author.getSavedContent).toBeUndefined();
});
