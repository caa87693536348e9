import { DAY_MS, getIndiaDayStart, getIndiaIsoWeekday, HOUR_MS } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  choosePill,
  fillField,
  getLastVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
} from '../e2e/pages/common';
import { pickValue } from '../e2e/pages/classes';
import { scheduleClass } from '../support/classFactory';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

const START_AT = getIndiaDayStart(Date.now()) + 2 * DAY_MS + 19 * HOUR_MS;

async function openSection(page: Page, t: TFunction, section: 'upcoming' | 'live' | 'recorded') {
  await openTab(page, t('common.tabs.Classes'));
  await choosePill(page, t(`classes.sections.${section}`));
}

test('student lists', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openSection(page, t, 'upcoming');
  await expect(getLastVisibleText(page, 'Stages of labour')).toBeVisible();
  await capture(page, 'upcoming-content');
  await pressButton(page, /^Mock test discussion/);
  await expect(getLastVisibleText(page, 'Meera Nair')).toBeVisible();
  await capture(page, 'detail-scheduled');
  await pressButton(page, t('common.back'));
  await choosePill(page, t('classes.sections.live'));
  await capture(page, 'live-now-content');
  await pressButton(page, /^Shock/);
  await expect(getLastVisibleText(page, 'Meera Nair')).toBeVisible();
  await capture(page, 'detail-live');
  await pressButton(page, t('common.back'));
  await choosePill(page, t('classes.sections.recorded'));
  await expect(getLastVisibleText(page, t('classes.recording.watched'))).toBeVisible();
  await capture(page, 'recorded-content');
});

test('empty lists', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice((await backend.createClassroom()).teacher);
  for (const [section, name, title] of [
    ['upcoming', 'upcoming', t('classes.upcoming.emptyTitle')],
    ['live', 'live-now', t('classes.live.emptyTitle')],
    ['recorded', 'recorded', t('classes.recording.emptyTitle')],
  ] as const) {
    await openSection(page, t, section);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(page, `${name}-empty`);
  }
});

for (const [section, name] of [
  ['upcoming', 'upcoming'],
  ['live', 'live-now'],
  ['recorded', 'recorded'],
] as const) {
  test(`${name} load states`, async ({ backend, openDevice, t }) => {
    const { student } = await backend.createClassroom();
    await captureLoadStates(await openDevice(student), t, name, {
      openScreen: page => openSection(page, t, section),
      reads: /sessions/,
    });
  });
}

test('detail load states', async ({ openDevice, t }) => {
  // A class that a list has already loaded opens at once, so this one comes from attendance.
  await captureLoadStates(await openDevice(TEST_LOGINS.asha), t, 'detail', {
    async openParent(page) {
      await openTab(page, t('common.tabs.Classes'));
      await pressButton(page, t('classes.attendance.title'));
      await expect(getLastVisibleText(page, 'Asthma and COPD')).toBeVisible();
    },
    openScreen: page => pressButton(page, /^Asthma and COPD/),
    reads: /sessions/,
  });
});

test('scheduling, editing and cancelling', async ({ backend, openDevice, t }) => {
  const teacher = await backend.createUser('teacher', { name: 'Anita Rao' });
  const batch = await backend.createBatch({ name: 'RRB Weekend', teachers: [teacher] });
  await backend.createBatch({ name: 'CHO Evening', teachers: [teacher] });
  await scheduleClass(backend, { batch, teacher }, { title: 'Burns', startAt: START_AT });
  await scheduleClass(
    backend,
    { batch, teacher },
    {
      title: 'Community health nursing: national programmes',
      startAt: START_AT - 9 * HOUR_MS,
      isWeekly: true,
      isoWeekdays: [getIndiaIsoWeekday(START_AT)],
      lastDayAt: START_AT + 28 * DAY_MS,
    },
  );
  const { page, goOffline, goOnline } = await openDevice(teacher);
  await openSection(page, t, 'upcoming');
  await expect(getLastVisibleText(page, 'Burns')).toBeVisible();
  await capture(page, 'upcoming-teacher');

  await pressButton(page, t('classes.schedule.title'));
  const batchField = page.getByRole('button', { name: `${t('common.batch')}:` });
  await expect(batchField).toBeVisible();
  await capture(page, 'schedule-content');
  await fillField(page, t('classes.schedule.topic'), 'Pharmacology revision');
  const startLabel = t('classes.schedule.start');
  await pickValue(page, `${startLabel}, ${t('common.date')}`, 'Date', START_AT);
  await pickValue(page, `${startLabel}, ${t('common.timeOfDay')}`, 'Time', START_AT);
  await page.getByRole('switch', { name: t('classes.schedule.weekly') }).click();
  for (const index of [0, 1]) {
    await page.getByRole('checkbox', { checked: false }).nth(index).click();
  }
  const submitSeries = () => pressButton(page, /^(Schedule \d+|\d+ क्लास)/);
  await getLastVisibleText(page, t('classes.schedule.showAllDates')).scrollIntoViewIfNeeded();
  await submitSeries();
  await expect(getLastVisibleText(page, t('errors.required'))).toBeInViewport();
  await capture(page, 'schedule-invalid');
  await batchField.click();
  await choosePill(page, batch.name);
  await expect(getLastVisibleText(page, t('classes.schedule.clash', { count: 1 }))).toBeVisible();
  await getLastVisibleText(page, t('classes.schedule.showAllDates')).scrollIntoViewIfNeeded();
  await capture(page, 'schedule-series');
  await goOffline();
  await submitSeries();
  await expect(getLastVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'schedule-offline');
  await goOnline();
  await submitSeries();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(getLastVisibleText(page, t('errors.offline'))).toBeHidden();
  await capture(page, 'schedule-clash');
  await pressDialogButton(page, t('classes.schedule.saveAnyway'));

  await page
    .getByRole('button', { name: /^Community health/ })
    .first()
    .click();
  await expect(getLastVisibleText(page, t('classes.detail.weekly'))).toBeVisible();
  await expect(getLastVisibleText(page, /classes scheduled|तय हो गईं/)).toBeHidden();
  await capture(page, 'detail-teacher');
  await pressButton(page, t('classes.edit.title'));
  await capture(page, 'edit-scope');
  await pressDialogButton(page, t('classes.scopes.following'));
  await expect(getLastVisibleText(page, t('classes.edit.seriesHint'))).toBeVisible();
  await capture(page, 'edit-content');
  await fillField(page, t('classes.schedule.topic'), '');
  await pressButton(page, t('classes.edit.submit'));
  await expect(getLastVisibleText(page, t('errors.required'))).toBeVisible();
  await capture(page, 'edit-invalid');
  await fillField(page, t('classes.schedule.topic'), 'National health programmes');
  await goOffline();
  await pressButton(page, t('classes.edit.submit'));
  await expect(getLastVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'edit-offline');
  await goOnline();
  await pressButton(page, t('classes.edit.submit'));

  await pressButton(page, t('classes.cancel.title'));
  await pressDialogButton(page, t('classes.scopes.single'));
  await expect(getLastVisibleText(page, t('classes.cancel.single.title'))).toBeVisible();
  await capture(page, 'cancel-confirmation');
  await pressDialogButton(page, t('classes.cancel.single.confirm'));
  await expect(getLastVisibleText(page, t('classes.detail.cancelled.teacher'))).toBeVisible();
  await capture(page, 'detail-cancelled');
});
