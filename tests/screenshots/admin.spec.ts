import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, getVisibleText, openTab, pressButton } from '../e2e/pages/common';
import { BACKEND_URL_PATTERN } from '../support/browser/device';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

const { kavita } = TEST_LOGINS;
const BATCH_CARD_NAME = /^NORCET Morning/;

async function openBatches(page: Page, t: TFunction) {
  await openTab(page, t('common.tabs.Batches'));
  await expect(page.getByRole('button', { name: BATCH_CARD_NAME })).toBeVisible();
}

async function openBatch(page: Page, t: TFunction) {
  await openBatches(page, t);
  await pressButton(page, BATCH_CARD_NAME);
  await expect(page.getByText('Asha Verma')).toBeAttached();
}

async function searchPeople(page: Page, t: TFunction) {
  await openTab(page, t('common.tabs.People'));
  await fillField(page, t('admin.people.search'), 'verma');
  await expect(page.getByRole('button', { name: /^Sunita Verma/ })).toBeVisible();
}

function selectCourses(page: Page, t: TFunction) {
  return page.getByRole('radio', { name: t('admin.courses.title') }).click();
}

/** Gives every list and total a limit of zero, so that the seeded institute appears empty. */
function limitQueriesToZero(page: Page) {
  return page.route(BACKEND_URL_PATTERN, route => {
    const postData = route
      .request()
      .postData()
      ?.replace(/(%22limit%22%3A)\d+/g, (_match, key) => `${key}0`)
      .replace('"structuredQuery":{', '$&"limit":0,');
    return route.fallback({ postData });
  });
}

test('new institute', async ({ openDevice, t }) => {
  const device = await openDevice(kavita);
  const { page } = device;
  await device.closeApp();
  await limitQueriesToZero(page);
  await device.restartApp();

  await openTab(page, t('common.tabs.Batches'));
  await expect(getVisibleText(page, t('admin.batches.empty.title'))).toBeVisible();
  await capture(page, 'batches-empty');
  await page
    .getByRole('button', { name: t('admin.batches.new') })
    .last()
    .click();
  await expect(getVisibleText(page, t('admin.batches.needsCourse'))).toBeVisible();
  await capture(page, 'batch-editor-empty');
  await pressButton(page, t('common.back'));
  await selectCourses(page, t);
  await expect(getVisibleText(page, t('admin.courses.empty.title'))).toBeVisible();
  await capture(page, 'courses-empty');
  await openTab(page, t('common.tabs.Fees'));
  await expect(getVisibleText(page, t('fees.admin.emptyDue'))).toBeVisible();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  await capture(page, 'admin-fees-empty');
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.links.DeletionRequests'));
  await expect(getVisibleText(page, t('deletion.admin.hint'))).toBeVisible();
  await expect(page.getByText(t('deletion.admin.empty.title')).last()).toBeVisible();
  await capture(page, 'deletion-requests-empty');
});

test('batches', async ({ openDevice, t }) => {
  const { page } = await openDevice(kavita);
  await openBatches(page, t);
  await capture(page, 'batches-content');
  await pressButton(page, t('admin.batches.new'));
  await pressButton(page, t('admin.batches.save'));
  await expect(getVisibleText(page, t('errors.required'))).toBeVisible();
  await capture(page, 'batch-editor-invalid');
  await pressButton(page, t('common.back'));

  await openBatch(page, t);
  await capture(page, 'batch-content');
  await pressButton(page, t('admin.batches.edit'));
  await expect(page.getByRole('checkbox', { name: 'Meera Nair' })).toBeVisible();
  await capture(page, 'batch-editor-content');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('admin.enrolment.addStudents'));
  await fillField(page, t('admin.people.search'), 'verma');
  await expect(page.getByRole('button', { name: /Rohan Verma/ })).toBeVisible();
  await expect(page.getByText(t('admin.bulk.outcomes.enrolled'), { exact: true })).not.toHaveCount(
    0,
  );
  await capture(page, 'add-students-content');
  await fillField(page, t('admin.people.search'), 'qq');
  await expect(getVisibleText(page, t('admin.people.noMatch.title'))).toBeVisible();
  await capture(page, 'add-students-empty');

  await pressButton(page, t('admin.bulk.title'));
  await capture(page, 'paste-list-content');
  await fillField(page, t('admin.bulk.label'), '98765 43210\nRavi, 98765\n6111111111');
  await pressButton(page, t('admin.bulk.action'));
  await expect(page.getByText(t('admin.bulk.needAttention'))).toBeVisible();
  await capture(page, 'paste-list-results');
});

test('empty batch', async ({ backend, openDevice, t }) => {
  const name = `Weekend ${test.info().project.name}`;
  const teacher = await backend.createUser('teacher', { name: 'Yamini Chattopadhyay' });
  await backend.createBatch({ name, teachers: [teacher] });
  const { page } = await openDevice(kavita);
  await openTab(page, t('common.tabs.People'));
  await fillField(page, t('admin.people.search'), teacher.email);
  await pressButton(page, new RegExp(teacher.email));
  const batchRow = page.getByRole('button', { name });
  await expect(batchRow).toBeVisible();
  await capture(page, 'person-teacher');
  await batchRow.click();
  await expect(getVisibleText(page, t('admin.batches.noStudents.title'))).toBeVisible();
  await capture(page, 'batch-empty');
});

test('courses', async ({ openDevice, t }) => {
  const device = await openDevice(kavita);
  const { page } = device;
  await openTab(page, t('common.tabs.Batches'));
  await selectCourses(page, t);
  // Other specs' courses can push the seeded one off the first page.
  const courseRow = page.getByRole('button', { name: /^NORCET/ }).first();
  await expect(courseRow).toBeVisible();
  await capture(page, 'courses-content');
  await courseRow.click();
  await capture(page, 'course-editor-content');
  await device.goOffline();
  await pressButton(page, t('admin.courses.save'));
  await expect(getVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'course-editor-offline');
});

test('people', async ({ openDevice, t }) => {
  const { page } = await openDevice(kavita);
  await openTab(page, t('common.tabs.People'));
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  await capture(page, 'people-content');
  await fillField(page, t('admin.people.search'), 'qq');
  await expect(getVisibleText(page, t('admin.people.noMatch.title'))).toBeVisible();
  await capture(page, 'people-empty');
  await searchPeople(page, t);
  await pressButton(page, /^Sunita Verma/);
  await expect(page.getByRole('button', { name: 'Asha Verma', exact: true })).toBeVisible();
  await capture(page, 'person-parent');
  await pressButton(page, 'Asha Verma');
  await expect(page.getByText('NORCET Morning')).toBeVisible();
  await capture(page, 'person-student');
  await pressButton(page, new RegExp(`^${t('admin.person.role')}:`));
  await capture(page, 'person-role');
});

type Step = (page: Page, t: TFunction) => Promise<unknown>;

const LOADED_SCREENS: Record<string, { openParent?: Step; openScreen: Step; reads: RegExp }> = {
  batches: { openScreen: (page, t) => openTab(page, t('common.tabs.Batches')), reads: /batches/ },
  courses: { openParent: openBatches, openScreen: selectCourses, reads: /courses/ },
  batch: {
    openParent: openBatches,
    openScreen: page => pressButton(page, BATCH_CARD_NAME),
    reads: /enrolments/,
  },
  'batch-editor': {
    openParent: openBatches,
    openScreen: (page, t) => pressButton(page, t('admin.batches.new')),
    reads: /courses/,
  },
  'add-students': {
    openParent: async (page, t) => {
      await openBatch(page, t);
      await pressButton(page, t('admin.enrolment.addStudents'));
    },
    openScreen: (page, t) => fillField(page, t('admin.people.search'), 'qq'),
    reads: /contactDetails/,
  },
  people: {
    openParent: (page, t) => openTab(page, t('common.tabs.People')),
    openScreen: (page, t) => fillField(page, t('admin.people.search'), 'qq'),
    reads: /contactDetails/,
  },
  person: {
    openParent: searchPeople,
    openScreen: page => pressButton(page, /^Sunita Verma/),
    reads: /users/,
  },
};

for (const [name, { openParent, openScreen, reads }] of Object.entries(LOADED_SCREENS)) {
  test(`${name} states`, async ({ openDevice, t }) => {
    await captureLoadStates(await openDevice(kavita), t, name, {
      openParent: async page => openParent?.(page, t),
      openScreen: page => openScreen(page, t),
      reads,
    });
  });
}
