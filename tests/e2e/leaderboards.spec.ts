import type { Page } from '@playwright/test';
import { expect, test } from '../support/e2e';
import { buildAnswers, createRankedTest } from '../support/performanceFactory';
import { createThreeTests } from '../support/performanceScenario';
import { getButton, pressButton } from './pages/common';
import {
  expectChartValues,
  getChart,
  getLeaderboardRows,
  openPerformance,
  selectMetric,
  touchChartPoint,
} from './pages/performance';

async function selectLeaderboard(page: Page, title: string) {
  await page.getByRole('button', { name: 'Choose a leaderboard' }).click();
  await page.getByRole('radio', { name: title }).click();
}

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
