import type { Page } from '@playwright/test';
import { PAYMENT_SCENARIOS, type PaymentScenario } from '../../../dev/fakes/payments/protocol';

export function getPaymentSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Test payment' });
}

export async function submitPayment(page: Page, scenario: PaymentScenario) {
  const sheet = getPaymentSheet(page);
  await sheet.getByRole('radio', { name: PAYMENT_SCENARIOS[scenario].label }).click();
  await sheet.getByRole('button', { name: 'Submit payment' }).click();
}

/** The innermost element that has both `text` and a button. */
export function findCard(page: Page, text: string) {
  return page.locator('div', { hasText: text, has: page.getByRole('button') }).last();
}
