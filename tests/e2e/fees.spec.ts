import { readFile } from 'node:fs/promises';
import { getFakeUrl } from '../../dev/fakes/getFakeUrl';
import { createPaymentControls } from '../../dev/fakes/payments/controls';
import {
  createPaymentEvent,
  postWebhook,
  SIGNATURE_HEADER,
  signWebhook,
} from '../../dev/fakes/payments/webhooks';
import { readStackAddress } from '../../dev/stack/environment';
import { expect, test } from '../support/e2e';
import { createInvoiceScenario, reportPayment } from '../support/fees';
import { createLinkedParent } from '../support/parentFactory';
import { createUniqueId } from '../support/testProject';
import { fillField, getVisibleText, openTab, pressButton, pressDialogButton } from './pages/common';
import { openPerson } from './pages/account';
import { findCard, getPaymentSheet, submitPayment } from './pages/fees';

const paymentControls = createPaymentControls(getFakeUrl(readStackAddress(), 'payments'));

test('acceptance 10: a payment is pending until the webhook arrives, and then paid', async ({
  backend,
  openDevice,
}) => {
  const { student, getInvoice } = await createInvoiceScenario(backend);
  const { page } = await openDevice(student);

  await pressButton(page, 'Pay: January tuition');
  await submitPayment(page, 'delay');
  await expect(getVisibleText(page, 'Confirming your payment')).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await paymentControls.releaseWebhooks((await getInvoice()).orderId);
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
});

test('acceptance 10: a declined payment shows failed, and Retry pays it', async ({
  backend,
  openDevice,
}) => {
  const { student } = await createInvoiceScenario(backend);
  const { page } = await openDevice(student);

  await pressButton(page, 'Pay: January tuition');
  await submitPayment(page, 'decline');
  await expect(getVisibleText(page, 'Failed')).toBeVisible();

  await pressButton(page, 'Retry payment');
  await submitPayment(page, 'succeed');
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
});

for (const scenario of ['repeat', 'reorder'] as const) {
  test(`the fake's ${scenario} scenario pays the invoice`, async ({ backend, openDevice }) => {
    const { student } = await createInvoiceScenario(backend);
    const { page } = await openDevice(student);
    await pressButton(page, 'Pay: January tuition');
    await submitPayment(page, scenario);
    await expect(getVisibleText(page, 'Paid')).toBeVisible();
  });
}

test('a parent continues the payment that the student left', async ({ backend, openDevice }) => {
  const { student, getInvoice } = await createInvoiceScenario(backend);
  const { parent } = await createLinkedParent(backend, [student]);
  const { page: studentPage } = await openDevice(student);
  await pressButton(studentPage, 'Pay: January tuition');
  await getPaymentSheet(studentPage).getByRole('button', { name: 'Close' }).click();
  await expect(getVisibleText(studentPage, 'A payment was started')).toBeVisible();
  const { orderId } = await getInvoice();

  const { page } = await openDevice(parent);
  await openTab(page, 'Fees');
  await pressButton(page, /^January tuition, ₹4,500, Pending/);
  await pressButton(page, 'Continue payment');
  await submitPayment(page, 'succeed');

  await expect(getVisibleText(studentPage, 'Paid')).toBeVisible();
  expect((await getInvoice()).orderId).toBe(orderId);
});

test('a student shares a receipt', async ({ backend, openDevice }) => {
  const { student, createOrder } = await createInvoiceScenario(backend);
  const { paymentId } = await reportPayment(backend, 'succeeded', await createOrder());
  const { page } = await openDevice(student);
  await pressButton(page, /^No fees due/);
  await page.getByRole('radio', { name: 'Paid' }).click();
  await pressButton(page, /^January tuition, ₹4,500, Paid/);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share receipt');

  const receiptText = await readFile(await (await download).path(), 'utf8');
  expect(receiptText).toContain('₹4,500 received for January tuition');
  expect(receiptText).toContain(`Payment ID: ${paymentId}`);
});

test('the webhook endpoint answers a forged signature with 401', async ({ backend }) => {
  const { createOrder, getInvoice } = await createInvoiceScenario(backend);
  const { rawBody } = signWebhook(createPaymentEvent('succeeded', await createOrder()));
  const headers = { [SIGNATURE_HEADER]: 'f'.repeat(64) };

  expect(await postWebhook(readStackAddress(), { rawBody, headers })).toBe(401);
  expect((await getInvoice()).status).toBe('pending');
});

test("an admin bills a batch, and a student's Home shows it", async ({ backend, openDevice }) => {
  const batch = await backend.createBatch({ name: createUniqueId('Batch') });
  const student = await backend.createStudent(batch);
  const { page } = await openDevice(await backend.createUser('admin'));

  await pressButton(page, 'New invoice');
  await pressButton(page, /^Batch\b.*Select/);
  await page.getByRole('radio', { name: batch.name }).click();
  await fillField(page, 'What is it for?', 'Mock series');
  await fillField(page, 'Amount for each student', '₹4,500.50');
  await pressButton(page, 'Issue invoice');
  await pressDialogButton(page, 'Issue invoice');
  await expect(getVisibleText(page, 'Invoice issued.')).toBeVisible();

  const { page: studentPage } = await openDevice(student);
  await expect(studentPage.getByRole('button', { name: /^Mock series, ₹4,500.50/ })).toBeVisible();
});

test("an admin cancels an invoice from the student's profile", async ({ backend, openDevice }) => {
  const { admin, student } = await createInvoiceScenario(backend);
  const { page } = await openDevice(admin);
  await openPerson(page, student.email);

  await pressButton(page, /^January tuition/);
  await pressButton(page, 'Cancel invoice');
  await pressDialogButton(page, 'Cancel invoice');

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test('an admin marks a second payment as refunded', async ({ backend, openDevice }) => {
  const { admin, createOrder } = await createInvoiceScenario(backend);
  const order = await createOrder();
  await reportPayment(backend, 'succeeded', order);
  const { paymentId } = await reportPayment(backend, 'succeeded', order);
  const { page } = await openDevice(admin);

  await pressButton(page, /to refund/);
  await findCard(page, paymentId).getByRole('button', { name: 'Mark refunded' }).click();
  await pressDialogButton(page, 'Mark refunded');

  await expect(page.getByText(paymentId)).toBeHidden();
});
