import { expect, test } from '../support/e2e';
import { createExam } from '../support/examScenario';
import { getButton, openTab } from './pages/common';
import {
  answerQuestions,
  confirmSubmit,
  expectAnswersSaved,
  expectQuestion,
  expectScore,
  getOption,
  startTest,
} from './pages/takingTests';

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
