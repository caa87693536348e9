import { DAY_MS, formatIndiaIsoDate, HOUR_MS, parseIndiaDateTime } from '@lamplight/domain';
import { questionBank } from '../../dev/seed/questionBank';
import {
  buildDraft,
  buildDraftQuestion,
  buildDraftQuestions,
  formatPaper,
} from '../support/draftFactory';
import { expect, test as baseTest } from '../support/e2e';
import { createPublishedTest } from '../support/testFactory';
import { fillField, pressButton } from './pages/account';
import {
  chooseFile,
  chooseRadio,
  fillQuestion,
  importPaper,
  openDraft,
  openImport,
  publishDraft,
  startNewTest,
} from './pages/authoring';

/** A teacher of one batch, with the app open. */
const test = baseTest.extend({
  author: async ({ backend, openDevice }, use) => {
    const { batch, teacher } = await backend.createClassroom();
    const device = await openDevice(teacher);
    const { firestore } = backend;
    const findOwnDocument = async collectionName =>
      (await firestore.collection(collectionName).where('authorId', '==', teacher.id).get())
        .docs[0];

    await use({
      batch,
      teacher,
      device,
      page: device.page,
      async openStoredDraft(fields = {}) {
        await firestore
          .collection('testDrafts')
          .add(buildDraft(teacher.id, { batchId: batch.id, ...fields }));
        await openDraft(device.page, 'Weekly test');
      },
      async openPublishedTest() {
        const publishedTest = await createPublishedTest(firestore, {
          batchId: batch.id,
          authorId: teacher.id,
        });
        await openDraft(device.page, publishedTest.title);
        await pressButton(device.page, 'More actions');
        return publishedTest;
      },
      getSavedContent: async () => (await findOwnDocument('testDrafts'))?.get('content'),
      getTest: async () => (await findOwnDocument('tests'))?.data(),
      async getPaper() {
        const { id } = await findOwnDocument('tests');
        const [paper, key] = await firestore.getAll(
          firestore.doc(`testQuestions/${id}`),
          firestore.doc(`answerKeys/${id}`),
        );
        return paper
          .get('questions')
          .map(question => ({ ...question, ...key.get('keys')[question.id] }));
      },
    });
  },
});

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

test('a test is scheduled for a later time', async ({ author }) => {
  const { page } = author;
  await author.openStoredDraft({ closesAt: Date.now() + 3 * DAY_MS });
  const date = formatIndiaIsoDate(Date.now() + DAY_MS);
  await chooseRadio(page, 'Settings');
  await page.getByRole('switch', { name: "Open as soon as it's published" }).click();

  for (const [name, value] of [
    ['Date', date],
    ['Time', '19:00'],
  ]) {
    await pressButton(page, new RegExp(`^Opens, ${name}`));
    await page.getByTestId('system-picker').getByLabel(name).fill(value);
    await page.getByTestId('system-picker').getByRole('button').first().click();
  }
  await publishDraft(page);

  expect((await author.getTest()).opensAt).toBe(parseIndiaDateTime(date, '19:00'));
});

test('a deleted draft leaves the server', async ({ author }) => {
  await author.openStoredDraft({ questions: [] });

  await pressButton(author.page, 'Delete draft');
  await pressButton(author.page, 'Delete');

  await expect.poll(author.getSavedContent).toBeUndefined();
});

test('a published test is withdrawn, edited and published again', async ({ author }) => {
  const { page } = author;
  await author.openPublishedTest();

  await pressButton(page, /^Withdraw and edit/);
  await pressButton(page, 'Withdraw');
  await chooseRadio(page, 'Settings');
  await fillField(page, 'Title', 'Corrected title');
  await publishDraft(page);

  expect(await author.getTest()).toMatchObject({ title: 'Corrected title', questionCount: 3 });
});

test('the closing time is extended', async ({ author }) => {
  const { closesAt } = await author.openPublishedTest();

  await pressButton(author.page, 'Extend closing time');
  await pressButton(author.page, 'Extend');

  await expect.poll(async () => (await author.getTest()).closesAt).toBe(closesAt + HOUR_MS);
});

test('a test is copied to another batch', async ({ author, backend }) => {
  const { page, teacher } = author;
  const otherBatch = await backend.createBatch({ name: 'Evening', teachers: [teacher] });
  await author.openPublishedTest();

  await pressButton(page, 'Copy to a batch');
  await chooseRadio(page, /^Evening/);
  await pressButton(page, 'Create copy');
  await publishDraft(page);

  await expect(page.getByRole('button', { name: `Weekly test, ${otherBatch.name}` })).toBeVisible();
});
