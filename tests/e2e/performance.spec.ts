import type { Page } from '@playwright/test';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/e2e';
import { buildAnswers, createRankedTest } from '../support/performanceFactory';
import { pressButton } from './pages/account';
import { expectChartValues, getLeaderboardRows, touchChartPoint } from './pages/performance';
import { expectRank, expectScore, getButton, getVisibleText } from './pages/takingTests';

// Three tests of ten questions, +4 and −1, out of 40. Each cell is correct/wrong = score.
//
//           Mock 1       Mock 2      Mock 3       Total
// Asha      1/9 = −5     5/0 = 20    7/1 = 27     42
// Neha      8/0 = 32     5/0 = 20    8/0 = 32     84
// Ravi      5/0 = 20     9/0 = 36    2/2 = 6      62
// Zoya      6/3 = 21     1/0 = 4     missed       25
// Average   17           20          21.67
const ANSWER_COUNTS = {
  'Asha Kumari Verma': [
    [1, 9],
    [5, 0],
    [7, 1],
  ],
  'Neha Singh': [
    [8, 0],
    [5, 0],
    [8, 0],
  ],
  'Ravi Patel': [
    [5, 0],
    [9, 0],
    [2, 2],
  ],
  'Zoya Khan': [[6, 3], [1, 0], null],
};

async function createThreeTests(backend: Backend) {
  const teacher = await backend.createUser('teacher');
  const batch = await backend.createBatch({ teachers: [teacher] });
  const entries = [];
  for (const [name, counts] of Object.entries(ANSWER_COUNTS)) {
    entries.push({ student: await backend.createStudent(batch, { name }), counts });
  }
  const tests = [];
  for (const index of [0, 1, 2]) {
    const submissions = entries.flatMap(({ student, counts }) =>
      counts[index] ? { student, answers: buildAnswers(counts[index][0]!, counts[index][1]) } : [],
    );
    tests.push(
      await createRankedTest(backend, {
        batchId: batch.id,
        title: `Mock ${index + 1}`,
        ageInDays: 3 - index,
        submissions,
      }),
    );
  }
  return { teacher, tests, asha: entries[0]!.student, zoya: entries[3]!.student };
}

function getChart(page: Page, metric = 'Score') {
  return page.getByRole('img', { name: `${metric} chart, 3 tests` });
}

async function openPerformance(page: Page) {
  await pressButton(page, 'Performance');
  await expect(page.getByRole('radio', { name: 'Score' })).toBeVisible();
  await expect(getChart(page)).toBeVisible();
}

async function selectMetric(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
  return getChart(page, name);
}

async function selectLeaderboard(page: Page, title: string) {
  await page.getByRole('button', { name: 'Choose a leaderboard' }).click();
  await page.getByRole('radio', { name: title }).click();
}

test('the chart shows the score, rank and percentile of each test', async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await expectChartValues(getChart(page), ['−13%', '50%', '68%']);
  await expectChartValues(await selectMetric(page, 'Rank'), ['4', '2', '2']);
  await expectChartValues(await selectMetric(page, 'Percentile'), ['0', '33.3', '50']);
});

test('the summary and the history match the results', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await expect(page.getByRole('group', { name: 'Average: 35%' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Overall rank: 3' })).toBeVisible();
  await expect(getButton(page, 'Personal best: 68%, Mock 3')).toBeVisible();
  await page.getByRole('heading', { name: 'Test history' }).scrollIntoViewIfNeeded();
  for (const name of [
    'Mock 3, 68%, 27/40, Rank 2 of 3, Percentile 50',
    'Mock 2, 50%, 20/40, Rank 2 of 4, Percentile 33.3',
    'Mock 1, −13%, −5/40, Rank 4 of 4, Percentile 0',
  ]) {
    await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('the leaderboards show shortened names and shared ranks', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);
  await pressButton(page, 'Leaderboard');

  await expect
    .poll(() => getLeaderboardRows(page))
    .toEqual([
      'Rank 1, Neha S., 84 marks, 3 tests',
      'Rank 2, Ravi P., 62 marks, 3 tests',
      'Rank 3, Asha V. (you), 42 marks, 3 tests',
      'Rank 4, Zoya K., 25 marks, 2 tests',
    ]);
  await selectLeaderboard(page, 'Mock 2');
  await expect
    .poll(() => getLeaderboardRows(page))
    .toEqual([
      'Rank 1, Ravi P., 36 marks',
      'Rank 2, Asha V. (you), 20 marks',
      'Rank 2, Neha S., 20 marks',
      'Rank 4, Zoya K., 4 marks',
    ]);
});

test('a regrade updates the chart, the ranks and both leaderboards', async ({
  backend,
  openDevice,
}) => {
  const { asha, teacher, tests } = await createThreeTests(backend);
  const { page } = await openDevice(asha);
  await openPerformance(page);

  // With B as the key of questions 2 to 6 in Mock 1, Asha scores 20, Neha 7, Ravi 0 and Zoya −4.
  for (const questionId of ['q2', 'q3', 'q4', 'q5', 'q6']) {
    const request = { testId: tests[0]!.id, questionId, correctIndexes: [1], isBonus: false };
    await backend.invokeAs(teacher, 'regradeQuestion', { ...request, explanation: '' });
  }

  await expect(page.getByRole('group', { name: 'Average: 56%' })).toBeVisible();
  await expectChartValues(await selectMetric(page, 'Rank'), ['1', '2', '2']);
  await expectChartValues(await selectMetric(page, 'Score'), ['50%', '50%', '68%']);
  await touchChartPoint(getChart(page), 0, 3);
  await expect(getButton(page, /^Mock 1, .*Rank 1 of 4 · Batch 14%$/)).toBeVisible();
  await pressButton(page, 'Leaderboard');
  await expect
    .poll(() => getLeaderboardRows(page))
    .toEqual([
      'Rank 1, Asha V. (you), 67 marks, 3 tests',
      'Rank 2, Neha S., 59 marks, 3 tests',
      'Rank 3, Ravi P., 42 marks, 3 tests',
      'Rank 4, Zoya K., 0 marks, 2 tests',
    ]);
  await selectLeaderboard(page, 'Mock 1');
  await expect
    .poll(() => getLeaderboardRows(page))
    .toEqual([
      'Rank 1, Asha V. (you), 20 marks',
      'Rank 2, Neha S., 7 marks',
      'Rank 3, Ravi P., 0 marks',
      'Rank 4, Zoya K., −4 marks',
    ]);
});

test('a student at rank 47 sees 20 rows and their own', async ({ backend, openDevice }) => {
  const batch = await backend.createBatch();
  const student = await backend.createStudent(batch, { name: 'Asha Verma' });
  const classmates = await backend.createStudents(batch, 49);
  const submissions = classmates.map((classmate, index) => ({
    student: classmate,
    answers: buildAnswers(index < 46 ? 2 + (index % 8) : 0),
  }));
  await createRankedTest(backend, {
    batchId: batch.id,
    ageInDays: 1,
    submissions: [...submissions, { student, answers: buildAnswers(1) }],
  });
  const { page } = await openDevice(student);
  await pressButton(page, 'Performance');
  await pressButton(page, 'Leaderboard');

  await expect(page.getByRole('group', { name: /^Rank \d+, Student/ })).toHaveCount(20);
  await expect(page.getByRole('group', { name: 'Rank 47, Asha V. (you)' })).toBeInViewport();
});

test("a point leads to that test's Result, with the rank change", async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await touchChartPoint(getChart(page), 1, 3);
  await pressButton(page, /^Mock 2, .*Batch 50%$/);

  await expectScore(page, '20', 40);
  await expectRank(page, 2, 4);
  await expect(getVisibleText(page, 'Up 2 ranks')).toBeVisible();
});

test('the weakest subject leads to practice of its questions', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await expect(getVisibleText(page, '25% accuracy · 6 wrong')).toBeVisible();
  await pressButton(page, 'Practise Pharmacology');

  await expect(getVisibleText(page, /^Question text (6|7|8|9|10)$/)).toBeVisible();
});

test('a missed test is a gap, not a zero', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).zoya);
  await openPerformance(page);

  await expectChartValues(getChart(page), ['53%', '10%', 'Missed']);
  await expect(page.getByRole('group', { name: 'Average: 31%' })).toBeVisible();
});

test('a teacher sees who is slipping, and opens that student', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).teacher);
  await pressButton(page, 'Performance');

  await expectChartValues(getChart(page, 'Batch average'), ['43%', '50%', '54%']);
  await expect(getButton(page, 'Zoya Khan, Missed 1 recent test')).toBeVisible();
  await pressButton(page, 'Ravi Patel, Percentile fell from 67 to 0');

  await expect(page.getByRole('heading', { name: 'Ravi Patel' })).toBeVisible();
  await expectChartValues(getChart(page), ['50%', '90%', '15%']);
});
