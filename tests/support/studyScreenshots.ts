import type { NotificationKind } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expectText } from '../e2e/pages/common';
import type { Backend } from './backend';
import type { OpenDevice } from './e2e';
import { captureLoadStates } from './loadStates';
import { enqueueEvent, waitForFeedItems } from './messaging';
import { capture, expect } from './screenshots';
import { createUniqueId } from './testProject';

/** Waits for every skeleton and image, then captures. */
export async function captureLoaded(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^(Loading|लोड)/ })).toHaveCount(0);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await capture(page, name);
}

export function openFeed(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('button', { name: t('notifications.title') }).click();
}

/**
 * Captures `<name>-removed` and the load states of the screen that a notification opens. A list
 * would have put the document in Firestore's cache, so that the screen never loads.
 */
export async function captureTargetStates(
  { backend, openDevice, t }: { backend: Backend; openDevice: OpenDevice; t: TFunction },
  name: string,
  kind: NotificationKind,
): Promise<void> {
  const { student } = await backend.createClassroom();
  await enqueueEvent(backend, {
    id: createUniqueId('event'),
    audience: { type: 'users', userIds: [student.id] },
    content: { kind, refId: 'deletedTarget', title: 'Digoxin' },
  });
  await waitForFeedItems(backend, student);
  const openScreen = (page: Page) => page.getByRole('button', { name: 'Digoxin' }).click();

  const device = await openDevice(student);
  await captureLoadStates(device, t, name, {
    async openParent(page) {
      await openFeed(page, t);
      await expectText(page, 'Digoxin');
    },
    openScreen,
    reads: /deletedTarget/,
  });

  const { page } = await openDevice(student);
  await openFeed(page, t);
  await openScreen(page);
  await expectText(page, t('common.notFound.title'));
  await capture(page, `${name}-removed`);
}
