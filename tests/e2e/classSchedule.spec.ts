import {
  DAY_MS,
  getIndiaDayStart,
  getIndiaIsoWeekday,
  HOUR_MS,
  toIndiaDate,
} from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { scheduleClass } from '../support/classFactory';
import { expect, test } from '../support/e2e';
import {
  choosePill,
  fillField,
  getLastVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
} from './pages/common';
import { pickValue } from './pages/classes';

const START_AT = getIndiaDayStart(Date.now()) + 2 * DAY_MS + 19 * HOUR_MS;
const THREE_WEEKS = {
  title: 'Burns',
  startAt: START_AT,
  isWeekly: true,
  isoWeekdays: [getIndiaIsoWeekday(START_AT)],
  lastDayAt: START_AT + 14 * DAY_MS,
};

async function fillSchedule(page: Page, title: string, startAt = START_AT) {
  await openTab(page, 'Classes');
  await page.getByRole('button', { name: 'Schedule a class' }).first().click();
  await fillField(page, 'Topic', title);
  await pickValue(page, 'Starts, Date', 'Date', startAt);
  await pickValue(page, 'Starts, Time', 'Time', startAt);
}

function getClassCards(page: Page, text = '') {
  return page.getByRole('button', { name: new RegExp(`^Burns, .*${text}`) });
}

test('acceptance 2: a scheduled class reaches the student under Upcoming and as a notification', async ({
  backend,
  openDevice,
}) => {
  const { teacher, student } = await backend.createClassroom();
  const { page: studentPage } = await openDevice(student);
  await openTab(studentPage, 'Classes');
  await expect(studentPage.getByRole('heading', { name: 'No classes scheduled' })).toBeVisible();

  const { page: teacherPage } = await openDevice(teacher);
  await fillSchedule(teacherPage, 'Burns');
  await pressButton(teacherPage, 'Schedule');

  await expect(getClassCards(studentPage, '7:00 pm')).toBeVisible();
  await studentPage.getByRole('button', { name: /^Notifications/ }).click();
  await studentPage.getByRole('button', { name: /Class scheduled, Burns/ }).click();
  await expect(studentPage.getByRole('heading', { name: 'Burns' })).toBeVisible();
});

test('schedules the dates that the preview of a series shows', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await backend.createClassroom()).teacher);
  await fillSchedule(page, 'Burns');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pickValue(page, 'Until', 'Date', THREE_WEEKS.lastDayAt);
  await expect(getLastVisibleText(page, '3 classes')).toBeVisible();
  await pressButton(page, 'Schedule 3 classes');
  await expect(getClassCards(page)).toHaveCount(3);
});

test('asks before saving a class that clashes', async ({ backend, openDevice }) => {
  const classroom = await backend.createClassroom();
  await scheduleClass(backend, classroom, { startAt: START_AT });
  const { page } = await openDevice(classroom.teacher);
  await fillSchedule(page, 'Burns');
  await expect(getLastVisibleText(page, 'Clashes with another class')).toBeVisible();
  await pressButton(page, 'Schedule');
  await pressDialogButton(page, 'Save anyway');
  await expect(getClassCards(page)).toBeVisible();
});

test('keeps the form when saving fails offline', async ({ backend, openDevice }) => {
  const { page, goOffline } = await openDevice((await backend.createClassroom()).teacher);
  await fillSchedule(page, 'Burns');
  await goOffline();
  await pressButton(page, 'Schedule');
  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Topic' })).toHaveValue('Burns');
});

test.describe('the second class of a series', () => {
  async function openSecondClass({ backend, openDevice }) {
    const classroom = await backend.createClassroom();
    await scheduleClass(backend, classroom, THREE_WEEKS);
    const { page } = await openDevice(classroom.teacher);
    await openTab(page, 'Classes');
    await expect(getClassCards(page)).toHaveCount(3);
    await getClassCards(page).nth(1).click();
    return page;
  }

  test('moves to a new time with all following', async ({ backend, openDevice }) => {
    const page = await openSecondClass({ backend, openDevice });
    await pressButton(page, 'Edit class');
    await pressDialogButton(page, 'This and all following');
    await pickValue(page, 'Starts, Time', 'Time', START_AT + HOUR_MS);
    await pressButton(page, 'Save changes');
    await expect(getLastVisibleText(page, /^8:00\spm – 9:00\spm/)).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getClassCards(page, '8:00 pm')).toHaveCount(2);
  });

  test('is cancelled by itself', async ({ backend, openDevice }) => {
    const page = await openSecondClass({ backend, openDevice });
    await pressButton(page, 'Cancel class');
    await pressDialogButton(page, 'Only this class');
    await pressDialogButton(page, 'Cancel class');
    await expect(getLastVisibleText(page, 'The teacher cancelled this class')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getClassCards(page)).toHaveCount(2);
  });
});

test('lists the classes from the day chosen in the week strip', async ({ backend, openDevice }) => {
  const classroom = await backend.createClassroom();
  await scheduleClass(backend, classroom, THREE_WEEKS);
  const { page } = await openDevice(classroom.student);
  await openTab(page, 'Classes');
  await expect(getClassCards(page)).toHaveCount(3);
  await choosePill(page, `, ${format(toIndiaDate(START_AT + DAY_MS), 'd MMMM')}`);
  await expect(getClassCards(page)).toHaveCount(2);
});
