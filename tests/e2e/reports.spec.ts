import { readFile } from 'node:fs/promises';
import { expect, test as baseTest } from '../support/e2e';
import { closeTest, createAttempt, createPublishedTest } from '../support/testFactory';
import { chooseRadio, pressButton } from './pages/common';
import {
  confirmRegrade,
  expectRankList,
  getStat,
  openReport,
  toggleOptions,
} from './pages/reports';
import { expectScore } from './pages/takingTests';

const ANSWERS_BY_NAME = {
  'Zoya Khan': { q1: 0, q2: 0, q3: 1 },
  'प्रिया श्रीवास्तव': { q1: 0 },
  '=1+1': { q1: 1, q2: 1, q3: 1 },
};

/** An open test with three submissions and one student who has not started, and its report. */
const test = baseTest.extend({
  report: async ({ backend, openDevice }, use) => {
    const { batch, teacher, student } = await backend.createClassroom();
    const publishedTest = await createPublishedTest(backend.firestore, { batchId: batch.id });
    for (const [name, answers] of Object.entries(ANSWERS_BY_NAME)) {
      const classmate = await backend.createStudent(batch, { name });
      await createAttempt(backend.firestore, publishedTest, { student: classmate, answers });
    }
    const { page } = await openDevice(teacher);
    await openReport(page, publishedTest.title);

    await use({
      page,
      student,
      testId: publishedTest.id,
      async closeTest() {
        await closeTest(backend, publishedTest);
        await expect(getStat(page, 'Took the test', '3/4')).toBeVisible();
      },
    });
  },
});

test('the counts of an open test follow the students', async ({ backend, report }) => {
  await expect(getStat(report.page, 'Started', '3/4')).toBeVisible();

  await backend.invokeAs(report.student, 'startAttempt', { testId: report.testId, deviceId: 'a' });

  await expect(getStat(report.page, 'Writing now', 1)).toBeVisible();
});

test('the absent list names the student without an attempt', async ({ report }) => {
  await report.closeTest();

  await chooseRadio(report.page, 'Students');
  await chooseRadio(report.page, 'Absent 1');

  await expect(report.page.getByText(report.student.name)).toBeVisible();
});

test("a row of the rank list opens that student's answers", async ({ report }) => {
  const { page } = report;
  await report.closeTest();
  await chooseRadio(page, 'Students');

  await page.getByRole('button', { name: 'Zoya Khan, rank 1' }).click();
  await expectScore(page, '7', 12);
  await pressButton(page, 'Review answers');

  await expect(page.getByRole('group', { name: 'B. Second option, wrong option' })).toBeVisible();
});

test('the export keeps Hindi names, text and negative numbers', async ({ report }) => {
  await report.closeTest();

  const download = report.page.waitForEvent('download');
  await pressButton(report.page, 'Export results');

  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toEqual([
    expect.stringMatching(/^\uFEFFRank,Name,Status,Score,/),
    '1,Zoya Khan,Submitted,7,12,100,2,1,0,66.67,1',
    '2,प्रिया श्रीवास्तव,Submitted,4,12,50,1,0,2,100,1',
    `3,"'=1+1",Submitted,-3,12,0,0,3,0,0,1`,
    ',Test student,Absent,,,,,,,,',
  ]);
});

test('a bonus question gives its marks to wrong and blank answers', async ({ report }) => {
  const { page } = report;
  await report.closeTest();
  await chooseRadio(page, 'Questions');
  await page.getByRole('button', { name: 'Question 3,' }).click();
  await pressButton(page, 'Correct the key');

  await page.getByRole('switch', { name: 'Make it a bonus' }).click();
  await pressButton(page, 'Preview changes');
  await confirmRegrade(page);

  await pressButton(page, 'Back');
  await chooseRadio(page, 'Students');
  await expectRankList(page, [
    ['Zoya Khan', 1, '12'],
    ['प्रिया श्रीवास्तव', 2, '8'],
    ['=1+1', 3, '2'],
  ]);
});

test('leaving a changed key asks first', async ({ report }) => {
  const { page } = report;
  await chooseRadio(page, 'Questions');
  await page.getByRole('button', { name: 'Question 1,' }).click();
  await pressButton(page, 'Correct the key');
  await toggleOptions(page, 'B');

  await pressButton(page, 'Back');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
