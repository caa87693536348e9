import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expectText } from '../e2e/pages/common';
import { failReads, holdReads } from './browser/interceptReads';
import type { Device } from './e2e';
import { capture, expect } from './screenshots';

interface ScreenAccess {
  /** Goes from Home to the screen before, and waits for its content. */
  openParent?(page: Page): Promise<unknown>;
  openScreen(page: Page): Promise<unknown>;
  /** The collections or callables that the screen reads. */
  reads: RegExp;
}

/** Captures `<name>-loading`, `<name>-offline` and `<name>-error`, starting from Home. */
export async function captureLoadStates(
  device: Device,
  t: TFunction,
  name: string,
  { openParent, openScreen, reads }: ScreenAccess,
): Promise<void> {
  const { page } = device;

  async function prepareScreen(): Promise<void> {
    await device.waitForHome();
    await openParent?.(page);
  }

  await prepareScreen();
  const releaseReads = await holdReads(page, reads);
  await openScreen(page);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).not.toHaveCount(0);
  await capture(page, `${name}-loading`);

  await device.goOffline();
  await expectText(page, t('common.offline.title'));
  await capture(page, `${name}-offline`);

  await device.closeApp();
  await releaseReads();
  await device.goOnline();
  await device.restartApp();
  await prepareScreen();
  await failReads(page, reads);
  await openScreen(page);
  await expectText(page, t('common.loadFailed'));
  await capture(page, `${name}-error`);
}
