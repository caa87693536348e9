import type { Locator, Page } from '@playwright/test';

export function getBell(page: Page): Locator {
  return page.getByRole('button', { name: /^Notifications/ });
}

/** Opens a thread from the parent's Chat tab. */
export async function openTeacherThread(page: Page, teacherName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: teacherName }).click();
}

/** Opens the chat section of the teacher's Inbox. */
export async function openChatInbox(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('radio', { name: 'Chat' }).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
