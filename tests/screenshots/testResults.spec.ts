import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getButton, openTab, pressButton } from '../e2e/pages/common';
import { getOption } from '../e2e/pages/takingTests';
import { captureLoadStates } from '../support/loadStates';
import { createRankedTest } from '../support/performanceFactory';
import { capture, expect, test } from '../support/screenshots';
import { buildQuestions } from '../support/questionFixtures';

const LATEST_MOCK_NUMBER = 8;
const REGRADED_MOCK_NUMBER = 6;
const MISSED_MOCK_NUMBER = 3;

function getMockRow(page: Page, mockNumber: number) {
  return getButton(page, new RegExp(`^NORCET Mock ${mockNumber},`));
}

async function openDoneTests(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('radio', { name: t('tests.list.filters.done') }).click();
  await expect(getMockRow(page, MISSED_MOCK_NUMBER)).toBeVisible();
}

async function openResult(page: Page, t: TFunction, mockNumber: number): Promise<void> {
  await openDoneTests(page, t);
  await getMockRow(page, mockNumber).click();
  await expect(getButton(page, t('tests.result.leaderboard'))).toBeVisible();
}

test('result and review', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openResult(page, t, LATEST_MOCK_NUMBER);
  await expect(page.getByText(t('performance.personalBest')).last()).toBeVisible();
  await capture(page, 'result');
  await page.getByText(t('tests.result.practiceTitle')).scrollIntoViewIfNeeded();
  await capture(page, 'result-end');
  await pressButton(page, t('tests.result.review'));
  await pressButton(page, t('common.next'));
  await capture(page, 'review');
  await pressButton(page, t('tests.palette.title'));
  await pressButton(page, new RegExp(`^${t('tests.question.number', { questionNumber: 80 })}:`));
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await pressButton(page, t('tests.palette.title'));
  await capture(page, 'review-palette');
});

test('regraded result', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openResult(page, t, REGRADED_MOCK_NUMBER);
  await capture(page, 'result-regraded');
});

test('practice', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openResult(page, t, MISSED_MOCK_NUMBER);
  await expect(getButton(page, t('tests.missed.action'))).toBeVisible();
  await capture(page, 'result-empty');
  await pressButton(page, t('tests.missed.action'));
  await expect(getOption(page, 0)).toBeVisible();
  await capture(page, 'practice');
  for (const optionIndex of [0, 1, 2, 3]) {
    await getOption(page, optionIndex).click();
    await pressButton(page, t('common.next'));
  }
  await getOption(page, 0).click();
  await capture(page, 'practice-answered');
  await pressButton(page, t('tests.practice.end'));
  await capture(page, 'practice-summary');
});

// The list has loaded the student's attempts, so only a missed test's Result has to wait for a read.
test('result states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.asha), t, 'result', {
    openParent: page => openDoneTests(page, t),
    openScreen: page => getMockRow(page, MISSED_MOCK_NUMBER).click(),
    reads: /attempts/,
  });
});

test('review states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.asha), t, 'review', {
    openParent: page => openResult(page, t, LATEST_MOCK_NUMBER),
    openScreen: page => pressButton(page, t('tests.result.review')),
    reads: /testQuestions/,
  });
});

test('practice states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.asha), t, 'practice', {
    openParent: page => openResult(page, t, MISSED_MOCK_NUMBER),
    openScreen: page => pressButton(page, t('tests.missed.action')),
    reads: /testQuestions/,
  });
});

test('practice without questions', async ({ backend, openDevice, t }) => {
  const { batch, student } = await backend.createClassroom();
  const questions = buildQuestions(1, () => ({ isBonus: true }));
  const exam = await createRankedTest(backend, {
    batchId: batch.id,
    ageInDays: 1,
    questions,
    submissions: [],
  });
  const { page } = await openDevice(student);
  await openTab(page, t('common.tabs.Tests'));
  await pressButton(page, `${t('tests.practice.action')}: ${exam.title}`);
  await expect(page.getByText(t('tests.practice.emptyTitle'))).toBeVisible();
  await capture(page, 'practice-empty');
});
