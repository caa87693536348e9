import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './common';

// A student's steps through the test screens, in English. The steps that benchmarks share use
// `waitFor`, because `expect` has a 5-second timeout outside the test runner.

export function getOption(page: Page, optionIndex: number): Locator {
  return page.getByRole('radiogroup').getByRole('radio').nth(optionIndex);
}

export async function openTestsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Tests' }).click();
}

export async function expectQuestion(page: Page, questionNumber: number): Promise<void> {
  await expect(
    page.getByRole('heading', { name: new RegExp(`^Question ${questionNumber}\\b`) }),
  ).toBeVisible();
}

/** From any tab. */
export async function openInstructions(page: Page, testTitle: string): Promise<void> {
  await openTestsTab(page);
  await getButton(page, `Start test: ${testTitle}`).click();
  await getButton(page, /^Start (now|with)/).waitFor();
}

/** From the instructions. */
export async function confirmStart(page: Page): Promise<void> {
  await getButton(page, /^Start (now|with)/).click();
  await page.getByRole('radiogroup').waitFor();
}

/** From any tab to the first question. */
export async function startTest(page: Page, testTitle: string): Promise<void> {
  await openInstructions(page, testTitle);
  await confirmStart(page);
}

/** Answers from the current question on, and stays on the last of them. Null skips a question. */
export async function answerQuestions(page: Page, optionIndexes: (number | null)[]): Promise<void> {
  for (const [index, optionIndex] of optionIndexes.entries()) {
    if (index > 0) {
      await getButton(page, 'Next').click();
    }
    if (optionIndex !== null) {
      await getOption(page, optionIndex).click();
      await expect(getOption(page, optionIndex)).toBeChecked();
    }
  }
}

export async function expectAnswersSaved(page: Page): Promise<void> {
  await page.getByText('All answers saved').waitFor();
}

/** From any question. Does not wait for the result. */
export async function confirmSubmit(page: Page): Promise<void> {
  await getButton(page, 'All questions').click();
  await getButton(page, 'Submit test').click();
  await getButton(page, 'Submit').click();
}

/** From any question to Result. */
export async function submitTest(page: Page): Promise<void> {
  await confirmSubmit(page);
  await getButton(page, 'Review answers').waitFor();
}

/** From any tab to the Result of a submitted test. */
export async function openResult(page: Page, testTitle: string): Promise<void> {
  await openTestsTab(page);
  await page.getByRole('button', { name: `${testTitle}, Score` }).click();
}

/** On Result. `score` is as displayed, such as `7`, `60.67` or `−3`. */
export async function expectScore(page: Page, score: string, totalMarks: number): Promise<void> {
  await expect(page.getByRole('img', { name: `Score ${score} of ${totalMarks}` })).toBeVisible();
}

/** On Result. */
export async function expectRank(page: Page, rank: number, attemptCount: number): Promise<void> {
  await expect(
    page.getByRole('group', { name: `Rank ${rank} of ${attemptCount}`, exact: true }),
  ).toBeVisible();
}
