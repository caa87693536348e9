import { getFakeUrl } from '../../dev/fakes/getFakeUrl';
import { postJson } from '../../dev/fakes/postJson';
import { readStackAddress } from '../../dev/stack/environment';
import { expect, test } from '../support/e2e';

const OFFLINE_TEXT = "You're offline";

test.use({ viewport: { width: 1100, height: 900 } });

async function openTab(context, user?) {
  const page = await context.newPage();
  await page.goto(process.env.LAMPLIGHT_PREVIEW_URL);
  const frameElement = await page.getByTitle('Phone').elementHandle();
  const phone = await frameElement.contentFrame();
  if (user) {
    await phone.waitForFunction(() => window.switchUser);
    await phone.evaluate(userId => window.switchUser(userId), user.id);
    await expect(phone.getByText(user.name)).toBeVisible();
  }
  return { page, phone: page.getByTitle('Phone').contentFrame() };
}

test('a tab keeps its user when another tab signs in', async ({ backend, context }) => {
  const firstTab = await openTab(context, await backend.createUser('student', { name: 'Asha' }));
  await openTab(context, await backend.createUser('student', { name: 'Zoya' }));

  await firstTab.page.reload();

  await expect(firstTab.phone.getByText('Asha')).toBeVisible();
});

test('the offline switch holds back a change until it is off', async ({ backend, context }) => {
  const student = await backend.createUser('student', { name: 'Asha' });
  const { page, phone } = await openTab(context, student);
  const onlineTab = await openTab(context, student);

  await page.getByRole('switch', { name: 'Offline' }).check();
  await backend.firestore.doc(`users/${student.id}`).update({ name: 'Zoya' });
  await expect(onlineTab.phone.getByText('Zoya')).toBeVisible();
  await expect(phone.getByText('Asha')).toBeVisible();

  await page.getByRole('switch', { name: 'Offline' }).uncheck();
  await expect(phone.getByText('Zoya')).toBeVisible();
});

test('the offline switch lasts through a reload', async ({ backend, context }) => {
  const student = await backend.createUser('student', { name: 'Asha' });
  const { page, phone } = await openTab(context, student);

  await page.getByRole('switch', { name: 'Offline' }).check();
  await page.reload();

  await expect(phone.getByText(OFFLINE_TEXT).first()).toBeVisible();
});

test('the controls show the last SMS code', async ({ context }) => {
  const { page } = await openTab(context);
  const messagesUrl = `${getFakeUrl(readStackAddress(), 'sms')}/messages`;

  // A test in another worker can send a later code, so this one repeats its own.
  await expect(async () => {
    await postJson(messagesUrl, { phone: '+916000000000', code: '135790' });
    await expect(page.getByText('135790 to +91 60000 00000')).toBeVisible({ timeout: 3000 });
  }).toPass();
});
