import { MINUTE_MS, SECOND_MS } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { getFakeUrl } from '../../dev/fakes/getFakeUrl';
import { createMediaControls } from '../../dev/fakes/media/controls';
import { readStackAddress } from '../../dev/stack/environment';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/e2e';
import {
  buildQuestions,
  createAttempt,
  createPublishedTest,
  getAttempt,
} from '../support/testFactory';
import { openTab } from './pages/account';
import {
  answerQuestions,
  confirmStart,
  confirmSubmit,
  expectAnswersSaved,
  expectQuestion,
  expectScore,
  getButton,
  getOption,
  openInstructions,
  startTest,
} from './pages/takingTests';

const REMAINING_MS = 15 * SECOND_MS;

type TestOptions = Omit<Parameters<typeof createPublishedTest>[1], 'batchId'>;

async function createExam(backend: Backend, options: TestOptions = {}) {
  const batch = await backend.createBatch();
  const student = await backend.createStudent(batch);
  const exam = await createPublishedTest(backend.firestore, { batchId: batch.id, ...options });
  return {
    student,
    title: exam.title,
    getSavedAttempt: () => getAttempt(backend.firestore, exam, student),
    /** Call between the instructions and the start, so that little real time has to pass. */
    backdateAttempt: (elapsedMs: number) =>
      createAttempt(backend.firestore, exam, {
        student,
        startedAt: Date.now() - elapsedMs,
        submittedAt: null,
      }),
  };
}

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

for (const isOnline of [true, false]) {
  test(`a killed app reopens on the same question with its answers, ${isOnline ? 'online' : 'offline'}`, async ({
    backend,
    openDevice,
  }) => {
    const { student, title, getSavedAttempt } = await createExam(backend);
    const device = await openDevice(student);
    await startTest(device.page, title);
    if (!isOnline) {
      await device.goOffline();
    }
    await answerQuestions(device.page, [0, 2]);

    await device.restartApp();

    await expectQuestion(device.page, 2);
    await expect(getOption(device.page, 2)).toBeChecked();
    await device.goOnline();
    await expect.poll(getSavedAttempt).toMatchObject({ answers: { q1: 0, q2: 2 } });
  });
}

test('offline answers are sent on reconnect from another screen', async ({
  backend,
  openDevice,
}) => {
  const { student, title, getSavedAttempt } = await createExam(backend);
  const device = await openDevice(student);
  await startTest(device.page, title);
  await device.goOffline();
  await answerQuestions(device.page, [0, 1, 2]);
  await expect(device.page.getByText('3 answers waiting to be sent')).toBeVisible();
  await getButton(device.page, 'Leave test').click();
  await getButton(device.page, 'Leave').click();
  await openTab(device.page, 'More');

  await device.goOnline();

  await expect.poll(getSavedAttempt).toMatchObject({ answers: { q1: 0, q2: 1, q3: 2 } });
});

test('a flag keeps the saved answers', async ({ backend, openDevice }) => {
  const { student, title, getSavedAttempt } = await createExam(backend);
  const { page } = await openDevice(student);
  await startTest(page, title);
  await answerQuestions(page, [1]);
  await expectAnswersSaved(page);

  await getButton(page, 'Flag question').click();

  await expect.poll(getSavedAttempt).toMatchObject({ answers: { q1: 1 }, flags: { q1: true } });
});

test('a submission made offline is queued, and sent on reconnect', async ({
  backend,
  openDevice,
}) => {
  const { student, title } = await createExam(backend);
  const device = await openDevice(student);
  await startTest(device.page, title);
  await device.goOffline();
  await answerQuestions(device.page, [0, 0]);

  await confirmSubmit(device.page);
  await expect(device.page.getByRole('heading', { name: 'Submission queued' })).toBeVisible();
  await device.goOnline();

  await expectScore(device.page, '8', 12);
});

test('Result names the answers that missed the deadline offline', async ({
  backend,
  openDevice,
}) => {
  const { student, title, backdateAttempt } = await createExam(backend);
  const device = await openDevice(student);
  const { page } = device;
  await openInstructions(page, title);
  await backdateAttempt(10 * MINUTE_MS - REMAINING_MS);
  await confirmStart(page);
  await device.goOffline();
  await answerQuestions(page, [null, 0]);

  await expect(page.getByRole('heading', { name: "Time's up" })).toBeVisible();
  await device.goOnline();

  await expectScore(page, '0', 12);
  await expect(page.getByText("Your last change to question 2 wasn't counted.")).toBeVisible();
});

test('a second device takes over, and "Continue here" fills only the unanswered questions', async ({
  backend,
  openDevice,
}) => {
  const { student, title, getSavedAttempt } = await createExam(backend);
  const phone = await openDevice(student);
  await startTest(phone.page, title);
  await phone.goOffline();
  await answerQuestions(phone.page, [1, 1]);

  const tablet = await openDevice(student);
  await getButton(tablet.page, `Resume: ${title}`).click();
  await getButton(tablet.page, 'Continue here').click();
  await answerQuestions(tablet.page, [2]);
  await expectAnswersSaved(tablet.page);
  await phone.goOnline();
  await getButton(phone.page, 'Continue here').click();

  await expect(tablet.page.getByText('This test is open on another device')).toBeVisible();
  await expect.poll(getSavedAttempt).toMatchObject({ answers: { q1: 2, q2: 1 } });
});

test('the next section opens only when the current one ends', async ({ backend, openDevice }) => {
  const { student, title, backdateAttempt } = await createExam(backend, {
    questions: buildQuestions(4),
    sections: ['Nursing', 'Aptitude'].map(name => ({
      title: name,
      questionCount: 2,
      durationMin: 5,
    })),
  });
  const { page } = await openDevice(student);
  await openInstructions(page, title);
  await backdateAttempt(5 * MINUTE_MS - REMAINING_MS);
  await confirmStart(page);

  await getButton(page, 'All questions').click();
  await expect(getButton(page, /^Question \d+:/)).toHaveText(['1', '2']);
  await expect(page.getByRole('heading', { name: 'Aptitude has started' })).toBeVisible();
  await getButton(page, 'Open section 2').click();

  await expectQuestion(page, 3);
  await expect(getButton(page, 'Previous')).toBeDisabled();
});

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
