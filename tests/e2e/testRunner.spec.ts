import { MINUTE_MS } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { getFakeUrl } from '../../dev/fakes/getFakeUrl';
import { createMediaControls } from '../../dev/fakes/media/controls';
import { readStackAddress } from '../../dev/stack/environment';
import { expect, test } from '../support/e2e';
import { createExam } from '../support/examScenario';
import { buildQuestions } from '../support/questionFixtures';
import { getButton } from './pages/common';
import {
  confirmStart,
  expectQuestion,
  getOption,
  openInstructions,
  startTest,
} from './pages/takingTests';

async function swipeOver(page: Page, optionIndex: number, distance: number): Promise<void> {
  const box = (await getOption(page, optionIndex).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    const touchPoints = [{ x: x + distance * fraction, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a late start warns first, and then counts down to the closing time', async ({
  backend,
  openDevice,
}) => {
  const closesAt = Date.now() + 30 * MINUTE_MS;
  const { student, title } = await createExam(backend, { durationMin: 90, closesAt });
  const { page } = await openDevice(student);
  await openInstructions(page, title);

  await expect(page.getByText(/^You'll get only 2[89] min$/)).toBeVisible();
  await confirmStart(page);

  await expect(page.getByRole('timer')).toHaveText(/^2[89]:\d\d$/);
});

test('a test cannot start offline', async ({ backend, openDevice }) => {
  const { student, title } = await createExam(backend);
  const device = await openDevice(student);
  await openInstructions(device.page, title);
  await device.goOffline();
  await expect(getButton(device.page, 'Connect to start')).toBeDisabled();
});

test('a swipe changes the question and selects no option', async ({ backend, openDevice }) => {
  const { student, title } = await createExam(backend);
  const { page } = await openDevice(student);
  await startTest(page, title);

  await swipeOver(page, 1, -150);
  await expectQuestion(page, 2);
  await swipeOver(page, 1, 150);

  await expectQuestion(page, 1);
  await expect(page.getByRole('progressbar', { name: '0 of 3 answered' })).toBeVisible();
});

test('repeated taps on the forward button never submit the test', async ({
  backend,
  openDevice,
}) => {
  const { student, title } = await createExam(backend, { questions: buildQuestions(1) });
  const { page } = await openDevice(student);
  await startTest(page, title);
  const box = (await getButton(page, 'Finish').boundingBox())!;
  const tapForwardButton = () => page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);

  await tapForwardButton();
  // A trial click waits until the sheet has stopped moving.
  await getButton(page, 'Submit').click({ trial: true });
  await tapForwardButton();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expectQuestion(page, 1);
});

test("a later question's image opens offline", async ({ backend, openDevice, browser }) => {
  const blankPage = await browser.newPage();
  const media = createMediaControls({ baseUrl: getFakeUrl(readStackAddress(), 'media') });
  const imageUrl = await media.storeFile({
    path: 'users/teacher/questions/ecg.jpg',
    mimeType: 'image/jpeg',
    content: await blankPage.screenshot({ type: 'jpeg' }),
  });
  await blankPage.close();
  const questions = buildQuestions(2, index => ({ imageUrl: index === 1 ? imageUrl : null }));
  const { student, title } = await createExam(backend, { questions });
  const device = await openDevice(student);
  const { page } = device;
  await startTest(page, title);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('"downloadedImageIds":["q2"]')),
  );
  await device.goOffline();

  await getButton(page, 'Next').click();
  await getButton(page, 'Open image: Picture for this question').click();

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 390);
});
