import { formatIndiaIsoDate, formatIndiaIsoTime } from '@lamplight/domain';
import type { Page } from '@playwright/test';

/** Opens the picker of the field whose label starts with `fieldLabel`, and confirms `epochMs`. */
export async function pickValue(
  page: Page,
  fieldLabel: string,
  mode: 'Date' | 'Time',
  epochMs: number,
): Promise<void> {
  await page.getByRole('button', { name: fieldLabel }).click();
  const picker = page.getByTestId('system-picker');
  const format = mode === 'Date' ? formatIndiaIsoDate : formatIndiaIsoTime;
  await picker.getByLabel(mode).fill(format(epochMs));
  await picker.getByRole('button').first().click();
}

/** Reads the picture's element, which no control can show as exactly. */
export function getVideoState(page: Page) {
  return page
    .locator('video')
    .evaluate(({ currentTime, playbackRate }: HTMLVideoElement) => ({ currentTime, playbackRate }));
}

/** Enters the live class from Home, as a student, and waits for the room's listeners. */
export async function joinFromHome(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Join class' }).click();
  await page.getByRole('progressbar', { name: 'Your attendance' }).waitFor();
}
