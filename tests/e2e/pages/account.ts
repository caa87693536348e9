import type { Page } from '@playwright/test';
import { fetchEmailLinks } from '../../../dev/emailLinks';
import { readStackAddress } from '../../../dev/stack/environment';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { expect, waitUntil } from '../../support/e2e';
import { fillField, openTab, pressButton } from './common';

/** Waits for the email to `email`, and opens its link. */
export async function openEmailLink(email: string) {
  const { oobLink } = await waitUntil(async () =>
    (await fetchEmailLinks(readStackAddress())).find(link => link.email === email.toLowerCase()),
  );
  expect((await fetch(oobLink)).status).toBe(200);
}

export async function signUpWithEmail(page: Page, email: string) {
  await pressButton(page, 'Use email instead');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await openEmailLink(email);
  await pressButton(page, "I've opened the link");
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
}

export async function signInWithEmail(page: Page, email: string, password = TEST_PASSWORD) {
  await pressButton(page, 'Use email instead');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function completeStudentProfile(page: Page, name: string) {
  await fillField(page, 'Full name', name);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function submitParentProfile(page: Page, name: string, linkCode: string) {
  await page.getByRole('radio', { name: /^Parent/ }).click();
  await fillField(page, 'Full name', name);
  await fillField(page, "Your child's link code", linkCode);
  await pressButton(page, 'Continue');
}

export async function signOut(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

/** Opens the profile of the person with `email`, as an admin. */
export async function openPerson(page: Page, email: string) {
  await openTab(page, 'People');
  await fillField(page, 'Search name, phone or email', email);
  await page.getByRole('button', { name: ' · ' }).filter({ hasNotText: 'Signed up' }).click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
}

export async function enrolOpenPerson(page: Page, batchName: string) {
  await pressButton(page, 'Enrol in a batch');
  const sheet = page.getByRole('dialog');
  const batchRow = sheet.getByRole('button', { name: batchName });
  const showMoreButton = sheet.getByRole('button', { name: 'Show more' });
  // Other tests' batches can push this one to a later page.
  await expect(async () => {
    if (await showMoreButton.isVisible()) {
      await showMoreButton.click({ timeout: 1000 });
    }
    await expect(batchRow).toBeVisible({ timeout: 500 });
  }).toPass();
  await batchRow.click();
  await expect(page.getByText(`is enrolled in ${batchName}`)).toBeVisible();
}
