import { TEST_LOGINS } from '../../dev/testLogins';
import { chooseRadio, openTab, pressButton } from '../e2e/pages/common';
import { toggleOptions } from '../e2e/pages/reports';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, failReads, test } from '../support/screenshots';
import { closeTest, createPublishedTest } from '../support/testFactory';

const RANKED_TITLE = 'NORCET Mock 8';

function getTestRow(page, title) {
  return page.getByRole('button', { name: `${title}, NORCET Morning` });
}

async function openTestList(page, t, group, title) {
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('radio', { name: t(`authoring.list.filters.${group}`) }).click();
  await expect(getTestRow(page, title)).toBeVisible();
}

async function openSeededReport({ openDevice, t }, group, title) {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await openTestList(page, t, group, title);
  await getTestRow(page, title).click();
  return page;
}

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());

test('ranked report', async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'results', RANKED_TITLE);
  await expect(page.getByText(t('reports.distribution.title'))).toBeVisible();
  await capture(page, 'report-content');
  await scrollToHeading(page, t('reports.overview.bySubject'));
  await capture(page, 'report-subjects');
  await page.getByRole('button', { name: t('authoring.actions.copy') }).scrollIntoViewIfNeeded();
  await capture(page, 'report-end');

  await chooseRadio(page, t('reports.tabs.students'));
  await expect(
    page.getByRole('button', { name: t('reports.students.rank', { rank: '1,' }) }),
  ).toBeVisible();
  await capture(page, 'students-content');
  await page.getByRole('radio', { name: t('reports.students.ranked.absent.label') }).click();
  await capture(page, 'students-absent');

  await chooseRadio(page, t('reports.tabs.questions'));
  await capture(page, 'questions-content');
  await chooseRadio(page, t('reports.questions.views.doubtful'));
  await page
    .getByRole('button', { name: t('reports.doubtful.badge') })
    .first()
    .click();
  await expect(page.getByText(t('reports.question.averageTime'))).toBeVisible();
  await capture(page, 'question-content');
  await page.getByText(t('reports.question.averageTime')).evaluate(label => label.scrollIntoView());
  await capture(page, 'question-end');

  await pressButton(page, t('reports.regrade.title'));
  await toggleOptions(page, 'D');
  await pressButton(page, t('reports.regrade.preview'));
  await page.getByText(t('errors.accepted_option_required')).scrollIntoViewIfNeeded();
  await capture(page, 'regrade-invalid');
  await toggleOptions(page, 'B');
  await capture(page, 'regrade-content');
  await page.getByRole('textbox').evaluate(field => field.scrollIntoView());
  await capture(page, 'regrade-end');
  await pressButton(page, t('reports.regrade.preview'));
  await expect(page.getByText(t('reports.preview.title'))).toBeVisible();
  await capture(page, 'regrade-preview');
  await failReads(page, /regradeQuestion/);
  await pressButton(page, t('reports.preview.confirm'));
  await expect(page.getByText(t('errors.unknown'))).toBeInViewport();
  await capture(page, 'regrade-failed');
});

test("a student's paper", async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'results', RANKED_TITLE);
  await chooseRadio(page, t('reports.tabs.students'));
  await page.getByRole('button', { name: t('reports.students.rank', { rank: '1,' }) }).click();
  const reviewButton = page.getByRole('button', { name: t('tests.result.review') });
  await expect(reviewButton).toBeVisible();
  await capture(page, 'student-result');
  await reviewButton.click();
  await expect(page.getByText(t('tests.review.answer.other'))).toBeVisible();
  await capture(page, 'student-review');
});

test('open test', async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'open', 'NORCET Mock 9');
  await expect(page.getByText(t('reports.statuses.in_progress'))).toBeVisible();
  await capture(page, 'report-open');
  await chooseRadio(page, t('reports.tabs.students'));
  await expect(
    page.getByRole('button', { name: t('reports.students.score', { score: '' }) }).first(),
  ).toBeVisible();
  await capture(page, 'students-open');
  await chooseRadio(page, t('reports.tabs.questions'));
  await capture(page, 'questions-open');
});

test('upcoming test', async ({ openDevice, t }) => {
  const page = await openSeededReport({ openDevice, t }, 'upcoming', 'NORCET Mock 10');
  await expect(page.getByText(t('reports.live.upcoming.message'))).toBeVisible();
  await capture(page, 'report-upcoming');
});

test('test without attempts', async ({ backend, openDevice, t }) => {
  const { batch, teacher } = await backend.createClassroom();
  await closeTest(backend, await createPublishedTest(backend.firestore, { batchId: batch.id }));
  const { page } = await openDevice(teacher);
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('button', { name: 'Weekly test, ' }).click();
  await expect(page.getByText(t('reports.overview.noAttempts.title'))).toBeVisible();
  await capture(page, 'report-empty');
  await chooseRadio(page, t('reports.tabs.students'));
  await expect(page.getByText(t('reports.students.ranked.attempted.emptyMessage'))).toBeVisible();
  await capture(page, 'students-empty');
});

test('report load states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.meera), t, 'report', {
    openParent: page => openTestList(page, t, 'results', RANKED_TITLE),
    openScreen: page => getTestRow(page, RANKED_TITLE).click(),
    reads: /testReports/,
  });
});

test('student list load states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.meera), t, 'students', {
    async openParent(page) {
      await openTestList(page, t, 'results', RANKED_TITLE);
      await getTestRow(page, RANKED_TITLE).click();
      await expect(page.getByText(t('reports.distribution.title'))).toBeVisible();
    },
    openScreen: page => chooseRadio(page, t('reports.tabs.students')),
    reads: /listTestResults/,
  });
});

test('question list load states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.meera), t, 'questions', {
    openParent: page => openTestList(page, t, 'results', RANKED_TITLE),
    async openScreen(page) {
      await getTestRow(page, RANKED_TITLE).click();
      await chooseRadio(page, t('reports.tabs.questions'));
    },
    reads: /testQuestions/,
  });
});
