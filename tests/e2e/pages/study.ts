import type { Page } from '@playwright/test';
import { getFakeUrl } from '../../../dev/fakes/getFakeUrl';
import { createMediaControls } from '../../../dev/fakes/media/controls';
import { drawHandout, drawNotebookPage } from '../../../dev/seed/studyContent/drawing';
import handouts from '../../../dev/seed/studyContent/handouts.json';
import { readStackAddress } from '../../../dev/stack/environment';
import { pressButton } from './common';

export const getMediaControls = () =>
  createMediaControls({ baseUrl: getFakeUrl(readStackAddress(), 'media') });

/** `pageCount` is at most 4. */
export const buildPdf = (pageCount: number) =>
  drawHandout('Lab values', handouts[0]!.pages.slice(0, pageCount));

/** Presses the button that opens a picker, and picks `count` different photos. */
export async function pickPhotos(page: Page, buttonName: string, count = 1) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles(
    Array.from({ length: count }, (_, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: drawNotebookPage([`Answer ${index + 1}`, 'Impaired gas exchange']),
    })),
  );
}

export async function denyCamera(page: Page) {
  await page.evaluate(() => {
    const deviceId = sessionStorage.getItem('lamplight-device-id');
    localStorage.setItem(`lamplight-permission:${deviceId}:camera`, 'denied');
  });
}

/** Starts on Home. */
export async function openMaterial(page: Page, title: string) {
  await pressButton(page, 'Material');
  await pressButton(page, /^Pharmacology/);
  await pressButton(page, new RegExp(`^${title}, `));
}

/** Starts on Home. */
export async function openAssignment(page: Page, statusName?: string) {
  await pressButton(page, 'Assignments');
  if (statusName) {
    await page.getByRole('radio', { name: statusName }).click();
  }
  await pressButton(page, /^Care plan, /);
}

/** Starts on a tab that has the bell, and waits for its badge. */
export async function openNotification(page: Page, name: RegExp) {
  await pressButton(page, /^Notifications, \d+ unread/);
  await pressButton(page, name);
}
