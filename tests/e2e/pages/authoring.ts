import type { Page } from '@playwright/test';
import { expect } from '../../support/e2e';
import { chooseRadio, fillField, openTab, pressButton } from './common';

/** Ends on the editor's settings. A teacher with one batch needs to choose none. */
export async function startNewTest(
  page: Page,
  { title, preset }: { title: string; preset?: string },
) {
  await openTab(page, 'Tests');
  await pressButton(page, 'New test');
  await fillField(page, 'Title', title);
  if (preset) {
    await chooseRadio(page, preset);
  }
}

export async function openDraft(page: Page, title: string) {
  await openTab(page, 'Tests');
  await page.getByRole('button', { name: `${title}, ` }).click();
}

/** Starts in the editor of a draft without questions. */
export async function openImport(page: Page) {
  await chooseRadio(page, 'Questions');
  await pressButton(page, 'Import a paper');
}

/** Ends in the editor, or in the key grid when a question has no key. */
export async function importPaper(page: Page, text: string) {
  await openImport(page);
  await fillField(page, 'Or paste the paper', text);
  await pressButton(page, 'Check questions');
  await pressButton(page, /^Add \d+ questions?$/);
}

/** Fills in the open question form, which has four options. */
export async function fillQuestion(
  page: Page,
  { text, options, correctIndex }: { text: string; options: string[]; correctIndex: number | null },
) {
  await fillField(page, 'Question', text);
  for (const [index, option] of options.entries()) {
    await fillField(page, `Option ${'ABCD'[index]}`, option);
  }
  await chooseRadio(page, `${'ABCD'[correctIndex!]} is correct`);
}

/** Starts in the editor, and ends on the Tests tab. */
export async function publishDraft(page: Page) {
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish test');
  await expect(page.getByText('Test published')).toBeVisible();
}
