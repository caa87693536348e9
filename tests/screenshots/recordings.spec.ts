import type { Route } from '@playwright/test';
import {
  choosePill,
  fillField,
  getLastVisibleText,
  openTab,
  pressButton,
} from '../e2e/pages/common';
import { recordClass } from '../support/classFactory';
import { capture, expect, test } from '../support/screenshots';

test('player and renaming', async ({ backend, openDevice, t }) => {
  const teacher = await backend.createUser('teacher', { name: 'Anita Rao' });
  const batch = await backend.createBatch({ name: 'RRB Weekend', teachers: [teacher] });
  await backend.createStudent(batch);
  const { title } = await recordClass(backend, { batch, teacher });
  const { page, goOffline, goOnline } = await openDevice(teacher);
  await openTab(page, t('common.tabs.Classes'));
  await choosePill(page, t('classes.sections.recorded'));
  const videoRoute = new Promise<Route>(resolve => page.route(/\.mp4/, resolve));
  await pressButton(page, new RegExp(`^${title}`));
  await expect(getLastVisibleText(page, t('classes.player.loading'))).toBeVisible();
  await capture(page, 'recording-loading');
  await (await videoRoute).abort();
  await expect(getLastVisibleText(page, t('classes.player.failed'))).toBeVisible();
  await capture(page, 'recording-error');
  await goOffline();
  await capture(page, 'recording-offline');
  await goOnline();

  await page.unroute(/\.mp4/);
  await pressButton(page, t('common.retry'));
  await pressButton(page, t('classes.player.pause'));
  await page.getByRole('slider').click();
  await capture(page, 'recording-content');
  await page.getByRole('button', { name: t('classes.player.speed') }).click();
  await capture(page, 'recording-speed');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('classes.player.fullScreen'));
  const portrait = page.viewportSize()!;
  await page.setViewportSize({ width: portrait.height, height: portrait.width });
  await capture(page, 'recording-full-screen');
  await pressButton(page, t('classes.player.exitFullScreen'));
  await page.setViewportSize(portrait);

  await pressButton(page, t('classes.rename.title'));
  await expect(getLastVisibleText(page, t('classes.rename.hint'))).toBeVisible();
  await capture(page, 'rename-content');
  await fillField(page, t('classes.schedule.topic'), ' ');
  await pressButton(page, t('common.save'));
  await expect(getLastVisibleText(page, t('errors.required'))).toBeVisible();
  await capture(page, 'rename-invalid');
  await fillField(page, t('classes.schedule.topic'), 'Potassium and sodium imbalance');
  await goOffline();
  await pressButton(page, t('common.save'));
  await expect(getLastVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'rename-offline');
  await goOnline();
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('heading', { name: 'Potassium and sodium' })).toBeVisible();
  await capture(page, 'recording-renamed');
});
