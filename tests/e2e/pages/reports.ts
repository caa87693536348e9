import type { Page } from '@playwright/test';
import { expect } from '../../support/e2e';
import { openTab, pressButton } from './common';

// A teacher's steps through a test's report, in English.

/** From any tab. */
export async function openReport(page: Page, testTitle: string) {
  await openTab(page, 'Tests');
  await page.getByRole('button', { name: `${testTitle}, ` }).click();
  await expect(page.getByRole('radio', { name: 'Overview' })).toBeVisible();
}

export function getStat(page: Page, label: string, value: string | number) {
  return page.getByRole('group', { name: `${label}: ${value}`, exact: true });
}

/** On the Regrade screen. */
export async function toggleOptions(page: Page, ...letters: string[]) {
  for (const letter of letters) {
    await page.getByRole('checkbox', { name: new RegExp(`^${letter}\\.`) }).click();
  }
}

/** From the open preview, back to the screen that opened Regrade. */
export async function confirmRegrade(page: Page) {
  await pressButton(page, 'Regrade');
  await expect(page.getByRole('button', { name: 'Preview changes' })).toBeHidden();
}

/** On the Students tab. `rows` are `[name, rank, score]`. */
export async function expectRankList(page: Page, rows: [string, number, string][]) {
  for (const [name, rank, score] of rows) {
    await expect(
      page.getByRole('button', { name: `${name}, rank ${rank}, score ${score},` }),
    ).toBeVisible();
  }
}
