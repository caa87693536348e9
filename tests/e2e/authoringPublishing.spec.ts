import { DAY_MS, formatIndiaIsoDate, HOUR_MS, parseIndiaDateTime } from '@lamplight/domain';
import { test } from '../support/authorFixture';
import { expect } from '../support/e2e';
import { chooseRadio, fillField, pressButton } from './pages/common';
import { publishDraft } from './pages/authoring';

test('a test is scheduled for a later time', async ({ author }) => {
  const { page } = author;
  await author.openStoredDraft({ closesAt: Date.now() + 3 * DAY_MS });
  const date = formatIndiaIsoDate(Date.now() + DAY_MS);
  await chooseRadio(page, 'Settings');
  await page.getByRole('switch', { name: "Open as soon as it's published" }).click();

  for (const [name, value] of [
    ['Date', date],
    ['Time', '19:00'],
  ]) {
    await pressButton(page, new RegExp(`^Opens, ${name}`));
    await page.getByTestId('system-picker').getByLabel(name).fill(value);
    await page.getByTestId('system-picker').getByRole('button').first().click();
  }
  await publishDraft(page);

  expect((await author.getTest()).opensAt).toBe(parseIndiaDateTime(date, '19:00'));
});

test('a published test is withdrawn, edited and published again', async ({ author }) => {
  const { page } = author;
  await author.openPublishedTest();

  await pressButton(page, /^Withdraw and edit/);
  await pressButton(page, 'Withdraw');
  await chooseRadio(page, 'Settings');
  await fillField(page, 'Title', 'Corrected title');
  await publishDraft(page);

  expect(await author.getTest()).toMatchObject({ title: 'Corrected title', questionCount: 3 });
});

test('the closing time is extended', async ({ author }) => {
  const { closesAt } = await author.openPublishedTest();

  await pressButton(author.page, 'Extend closing time');
  await pressButton(author.page, 'Extend');

  await expect.poll(async () => (await author.getTest()).closesAt).toBe(closesAt + HOUR_MS);
});

test('a test is copied to another batch', async ({ author, backend }) => {
  const { page, teacher } = author;
  const otherBatch = await backend.createBatch({ name: 'Evening', teachers: [teacher] });
  await author.openPublishedTest();

  await pressButton(page, 'Copy to a batch');
  await chooseRadio(page, /^Evening/);
  await pressButton(page, 'Create copy');
  await publishDraft(page);

  await expect(page.getByRole('button', { name: `Weekly test, ${otherBatch.name}` })).toBeVisible();
});

test('a test is published to two batches at once', async ({ author, backend }) => {
  const { page, teacher } = author;
  await backend.createBatch({ name: 'Evening', teachers: [teacher] });
  await author.openStoredDraft();

  await pressButton(page, 'Publish');
  await page.getByRole('checkbox', { name: /^Evening/ }).click();
  await pressButton(page, 'Publish test');

  for (const batchName of [author.batch.name, 'Evening']) {
    await expect(page.getByRole('button', { name: `Weekly test, ${batchName}` })).toBeVisible();
  }
});
