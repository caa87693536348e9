import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
} from '../e2e/pages/common';
import { getPaymentSheet, submitPayment } from '../e2e/pages/fees';
import { createInvoiceScenario, reportPayment } from '../support/fees';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('parent', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.sunita);
  await openTab(page, t('common.tabs.Fees'));
  await expect(getVisibleText(page, t('fees.totalDue'))).toBeVisible();
  await capture(page, 'parent-fees-content');
  await selectOption(page, t('fees.filters.paid'));
  await expect(page.getByText(t('fees.statuses.paid'), { exact: true })).toHaveCount(3);
  await capture(page, 'parent-fees-paid');
});

test('parent without a child', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice(await backend.createUser('parent'));
  await openTab(page, t('common.tabs.Fees'));
  await expect(getVisibleText(page, t('fees.empty.noWards.message'))).toBeVisible();
  await capture(page, 'parent-fees-empty');
});

test('invoices states', async ({ backend, openDevice, t }) => {
  const device = await openDevice(await backend.createUser('student'));
  async function openInvoices(page: Page) {
    await pressButton(page, new RegExp(`^${t('fees.noneDue')}`));
    await expect(getVisibleText(page, t('fees.empty.due.message'))).toBeVisible();
  }
  await openInvoices(device.page);
  await capture(device.page, 'invoices-empty');
  await pressButton(device.page, t('common.back'));

  await captureLoadStates(device, t, 'invoices', {
    openParent: openInvoices,
    openScreen: page => selectOption(page, t('fees.filters.paid')),
    reads: /invoices/,
  });
});

// An invoice that a list has loaded opens from the cache, so this one is opened from its refund.
test('invoice states', async ({ openDevice, t }) => {
  const getInvoiceButton = (page: Page) =>
    page.getByRole('button', { name: t('fees.refunds.openInvoice'), exact: true }).last();
  await captureLoadStates(await openDevice(TEST_LOGINS.kavita), t, 'invoice', {
    async openParent(page) {
      await openTab(page, t('common.tabs.Fees'));
      await pressButton(page, t('fees.refunds.title'));
      await expect(getInvoiceButton(page)).toBeVisible();
    },
    openScreen: page => getInvoiceButton(page).click(),
    reads: /invoices/,
  });
});

test('admin states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.kavita), t, 'admin-fees', {
    openScreen: page => openTab(page, t('common.tabs.Fees')),
    reads: /invoices/,
  });
});

test('refunds states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.kavita), t, 'refunds', {
    openParent: page => openTab(page, t('common.tabs.Fees')),
    openScreen: page => pressButton(page, t('fees.refunds.title')),
    reads: /refunds/,
  });
});

test('payment at the office', async ({ backend, openDevice, t }) => {
  const { admin, student } = await createInvoiceScenario(backend);
  const { page } = await openDevice(admin);
  await openTab(page, t('common.tabs.People'));
  await fillField(page, t('admin.people.search'), student.email);
  await pressButton(page, new RegExp(student.email));
  await pressButton(page, /^January tuition/);
  await pressButton(page, t('fees.settle.action'));
  await selectOption(page, t('fees.settle.methods.upi'));
  await fillField(page, t('fees.settle.reference'), '401122873645');
  await capture(page, 'record-payment-content');
  await pressDialogButton(page, t('fees.settle.confirm', { amount: '₹4,500' }));
  await expect(getVisibleText(page, t('fees.settle.undo'))).toBeVisible();
  await capture(page, 'invoice-settled');
});

test('payment', async ({ backend, openDevice, t }) => {
  const { student, createOrder } = await createInvoiceScenario(backend);
  const { page } = await openDevice(student);
  await pressButton(page, /^January tuition/);
  await expect(getVisibleText(page, t('fees.statuses.unpaid'))).toBeVisible();
  await capture(page, 'invoice-unpaid');
  await pressButton(page, t('fees.payAmount', { amount: '₹4,500' }));
  await expect(getPaymentSheet(page)).toBeVisible();
  await capture(page, 'payment-sheet');
  await submitPayment(page, 'decline');
  await expect(getVisibleText(page, t('fees.notices.failed.title'))).toBeVisible();
  await capture(page, 'invoice-failed');
  await pressButton(page, t('fees.retryPayment'));
  await submitPayment(page, 'delay');
  await expect(getVisibleText(page, t('fees.notices.confirming.title'))).toBeVisible();
  await capture(page, 'invoice-pending');
  await reportPayment(backend, 'succeeded', await createOrder());
  await expect(getVisibleText(page, t('fees.invoice.shareReceipt'))).toBeVisible();
  await capture(page, 'invoice-paid');
});

test('admin', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.Fees'));
  await selectOption(page, t('fees.filters.overdue'));
  const invoiceRow = page.getByRole('button', { name: /tuition, ₹4,500/ }).first();
  await expect(invoiceRow).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, 'admin-fees-content');
  await invoiceRow.click();
  await expect(getVisibleText(page, t('fees.cancel.issueAction'))).toBeVisible();
  await capture(page, 'invoice-admin');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('fees.refunds.title'));
  await expect(getVisibleText(page, t('fees.refunds.hint'))).toBeVisible();
  await capture(page, 'refunds-content');
  await selectOption(page, t('fees.refunds.filters.done'));
  await expect(getVisibleText(page, t('fees.refunds.empty.title'))).toBeVisible();
  await capture(page, 'refunds-empty');
});

test('new invoice', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await pressButton(page, t('admin.person.newInvoice'));
  await fillField(page, t('fees.form.amountEach'), '45,50');
  await pressButton(page, t('fees.form.submit'));
  await expect(getVisibleText(page, t('errors.amount_invalid'))).toBeVisible();
  await capture(page, 'new-invoice-invalid');

  await pressButton(page, new RegExp(t('common.select')));
  await page.getByRole('radio', { name: 'NORCET Morning' }).click();
  await fillField(page, t('fees.form.description'), 'February tuition');
  await fillField(page, t('fees.form.amountEach'), '4,500');
  await capture(page, 'new-invoice-content');
  await pressButton(page, t('fees.form.submit'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'new-invoice-confirm');
  await pressDialogButton(page, t('common.cancel'));

  await page.getByRole('radio', { name: t('fees.form.recipientTypes.student') }).click();
  await pressButton(page, new RegExp(t('fees.form.chooseStudent')));
  await fillField(page, t('admin.people.search'), 'verma');
  await expect(page.getByRole('button', { name: /^Rohan Verma/ })).toBeVisible();
  await capture(page, 'new-invoice-student');
});
