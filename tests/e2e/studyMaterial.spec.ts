import { expect, test } from '../support/e2e';
import { waitForFeedItems } from '../support/messaging';
import { publishPdf } from '../support/study';
import {
  chooseFile,
  chooseRadio,
  expectText,
  fillField,
  openTab,
  pressButton,
} from './pages/common';
import { buildPdf, getMediaControls, openMaterial, openNotification } from './pages/study';

function choosePdf(page, buttonName: string, pageCount: number) {
  return chooseFile(page.getByRole('button', { name: buttonName, exact: true }), {
    name: 'Lab values.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(pageCount),
  });
}

async function startNewMaterial(page, typeName: string) {
  await pressButton(page, 'Material');
  await page.getByRole('button', { name: 'Add material' }).first().click();
  await chooseRadio(page, typeName);
  await fillField(page, 'Subject', 'Pharmacology');
  await fillField(page, 'Topic', 'Drug safety');
}

test('a PDF opens offline after a restart, at the page last read', async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  await publishPdf(backend, classroom, buildPdf(4));
  const device = await openDevice(classroom.student);
  const { page } = device;
  await openMaterial(page, 'Lab values');
  await expectText(page, 'Page 1 of 4');
  await page.getByTestId('pdf-pages').locator('canvas').last().scrollIntoViewIfNeeded();
  await expectText(page, 'Page 4 of 4');

  await device.goOffline();
  await device.restartApp();
  await device.waitForHome();
  await openMaterial(page, 'Lab values');
  await expectText(page, 'Page 4 of 4');
});

test("a teacher's upload, replacement and deletion each reach the student", async ({
  backend,
  openDevice,
}) => {
  const { student, teacher } = await backend.createClassroom();
  const { page: teacherPage } = await openDevice(teacher);
  await startNewMaterial(teacherPage, 'PDF');
  await choosePdf(teacherPage, 'Choose', 2);
  await expectText(teacherPage, 'Lab values.pdf');
  await pressButton(teacherPage, 'Publish');
  await waitForFeedItems(backend, student);

  const { page: studentPage } = await openDevice(student);
  await openNotification(studentPage, /New material, Lab values/);
  await expectText(studentPage, 'Page 1 of 2');

  await pressButton(teacherPage, /^Pharmacology/);
  await pressButton(teacherPage, /^Lab values, .*Updated/);
  await pressButton(teacherPage, 'More actions');
  await pressButton(teacherPage, 'Edit or replace');
  await choosePdf(teacherPage, 'Replace', 3);
  await expectText(teacherPage, 'Lab values.pdf');
  await pressButton(teacherPage, 'Save');
  await expectText(studentPage, 'Page 1 of 3');

  await pressButton(teacherPage, 'More actions');
  await pressButton(teacherPage, 'Delete');
  await teacherPage
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expectText(studentPage, 'No longer available');
  await expect.poll(() => getMediaControls().listFiles(`users/${teacher.id}/`)).toEqual([]);
});

test("a note is found by search, and shows the teacher's HTML as text", async ({
  backend,
  openDevice,
}) => {
  const { student, teacher } = await backend.createClassroom();
  const { page: teacherPage } = await openDevice(teacher);
  await startNewMaterial(teacherPage, 'Note');
  await fillField(teacherPage, 'Title', 'Digoxin');
  await fillField(teacherPage, 'Note text', '# Hold if pulse <b>60</b>');
  await pressButton(teacherPage, 'Publish');
  await waitForFeedItems(backend, student);

  const { page } = await openDevice(student);
  await pressButton(page, 'Material');
  await fillField(page, 'Search material', 'safety digox');
  await pressButton(page, /^Digoxin, /);
  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(
    'Hold if pulse <b>60</b>',
  );
});

test('Settings shows and clears the saved material', async ({ backend, openDevice }) => {
  const classroom = await backend.createClassroom();
  await publishPdf(backend, classroom, buildPdf(1));
  const device = await openDevice(classroom.student);
  const { page } = device;
  await openMaterial(page, 'Lab values');
  await expectText(page, 'Page 1 of 1');

  await device.restartApp();
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  await expectText(page, /^1 file · [1-9]\d* KB$/);
  await pressButton(page, 'Clear');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await expectText(page, 'Nothing saved on this phone');

  await device.goOffline();
  await device.restartApp();
  await device.waitForHome();
  await openMaterial(page, 'Lab values');
  await expectText(page, 'Not saved on this phone');
});
