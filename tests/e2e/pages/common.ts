import { expect, type Locator, type Page } from '@playwright/test';

// Locators and actions that apply to any screen.

type TextMatcher = string | RegExp;

export function getButton(scope: Page | Locator, name: TextMatcher): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the page, hidden, so text locators filter by visibility. */
export function getVisibleText(page: Page, text: TextMatcher, { exact = true } = {}): Locator {
  return page.getByText(text, { exact }).filter({ visible: true });
}

export function getLastVisibleText(page: Page, text: TextMatcher): Locator {
  return getVisibleText(page, text).last();
}

/** Passes when `text` is visible at least once. */
export function expectText(page: Page, text: TextMatcher): Promise<void> {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}

export function pressButton(page: Page, name: TextMatcher): Promise<void> {
  return getButton(page, name).click();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return getButton(page.getByRole('dialog'), name).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function chooseRadio(page: Page, name: TextMatcher): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Matches `name` as a substring, because a pill's label can end in a count. */
export function choosePill(page: Page, name: TextMatcher): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

export async function chooseFile(
  trigger: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const chooser = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(file);
}
