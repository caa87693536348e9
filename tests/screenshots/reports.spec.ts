import { TEST_LOGINS } from '../../dev/testLogins';
import { openTab, pressButton } from '../e2e/pages/account';
import { selectPill, toggleOptions } from '../e2e/pages/reports';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';
import { closeTest, createPublishedTest } from '../support/testFactory';

async function openSeededReport({ openDevice, t }, group, title, prepareDevice = _device => {}) {
  const device = await openDevice(TEST_LOGINS.meera);
  const { page } = device;
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('radio', { name: t(`authoring.list.filters.${group}`) }).click();
  const row = page.getByRole('button', { name: `${title}, NORCET Morning` });
  await expect(row).toBeVisible();
  await prepareDevice(device);
  await row.click();
  return page;
}

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());

test('ranked report', async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'results', 'NORCET Mock 8');
  await expect(page.getByText(t('reports.distribution.title'))).toBeVisible();
  await capture(page, 'overview');
  await scrollToHeading(page, t('reports.overview.bySubject'));
  await capture(page, 'overview-subjects');

  await selectPill(page, t('reports.tabs.students'));
  await expect(
    page.getByRole('button', { name: t('reports.students.rank', { rank: '1,' }) }),
  ).toBeVisible();
  await capture(page, 'students');
  await page.getByRole('radio', { name: t('reports.students.ranked.absent.label') }).click();
  await capture(page, 'students-absent');

  await selectPill(page, t('reports.tabs.questions'));
  await capture(page, 'questions');
  await selectPill(page, t('reports.questions.views.doubtful'));
  await page
    .getByRole('button', { name: t('reports.doubtful.badge') })
    .first()
    .click();
  await expect(page.getByText(t('reports.question.averageTime'))).toBeVisible();
  await capture(page, 'question');
  await page.getByText(t('reports.question.averageTime')).evaluate(label => label.scrollIntoView());
  await capture(page, 'question-end');

  await pressButton(page, t('reports.regrade.title'));
  await toggleOptions(page, 'B', 'D');
  await capture(page, 'regrade');
  await page.getByRole('textbox').evaluate(field => field.scrollIntoView());
  await capture(page, 'regrade-end');
  await pressButton(page, t('reports.regrade.preview'));
  await expect(page.getByText(t('reports.preview.title'))).toBeVisible();
  await capture(page, 'regrade-preview');
});

test('open test', async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'open', 'NORCET Mock 9');
  await expect(page.getByText(t('reports.statuses.in_progress'))).toBeVisible();
  await capture(page, 'open');
  await selectPill(page, t('reports.tabs.students'));
  await expect(
    page.getByRole('button', { name: t('reports.students.score', { score: '' }) }).first(),
  ).toBeVisible();
  await capture(page, 'open-students');
  await selectPill(page, t('reports.tabs.questions'));
  await capture(page, 'open-questions');
});

test('upcoming test', async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'upcoming', 'NORCET Mock 10');
  await expect(page.getByText(t('reports.live.upcoming.message'))).toBeVisible();
  await capture(page, 'upcoming');
});

test('test without attempts', async ({ backend, openDevice, t }) => {
  const { batch, teacher } = await backend.createClassroom();
  await closeTest(backend, await createPublishedTest(backend.firestore, { batchId: batch.id }));
  const { page } = await openDevice(teacher);
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('button', { name: 'Weekly test, ' }).click();
  await expect(page.getByText(t('reports.overview.noAttempts.title'))).toBeVisible();
  await capture(page, 'empty');
});

for (const [state, prepareDevice, textKey] of [
  ['loading', ({ page }) => holdReads(page), 'reports.tabs.overview'],
  ['error', ({ page }) => failReads(page, /testReports/), 'common.loadFailed'],
  ['offline', device => device.goOffline(), 'common.offline.message'],
]) {
  test(`ranked report: ${state}`, async ({ openDevice, t }) => {
    const page = await openSeededReport(
      { openDevice, t },
      'results',
      'NORCET Mock 8',
      prepareDevice,
    );
    await expect(page.getByText(t(textKey)).last()).toBeVisible();
    await capture(page, state);
  });
}
