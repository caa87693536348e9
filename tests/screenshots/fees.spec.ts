import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, openTab, pressButton } from '../e2e/pages/account';
import {
  confirmDialog,
  expectVisibleText,
  getPaymentSheet,
  submitPayment,
} from '../e2e/pages/fees';
import { createInvoiceScenario, reportPayment } from '../support/fees';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

test('parent', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.sunita);
  await page.getByRole('button', { name: /tuition, ₹4,500/ }).scrollIntoViewIfNeeded();
  await capture(page, 'parent-home');
  await openTab(page, t('common.tabs.Fees'));
  await expectVisibleText(page, t('fees.totalDue'));
  await capture(page, 'parent-due');
  await page.getByRole('radio', { name: t('fees.filters.paid'), exact: true }).click();
  await expect(page.getByText(t('fees.statuses.paid'), { exact: true })).toHaveCount(3);
  await capture(page, 'parent-paid');
});

test('list states', async ({ backend, openDevice, t }) => {
  const device = await openDevice(await backend.createUser('student'));
  const { page } = device;
  await pressButton(page, new RegExp(`^${t('fees.noneDue')}`));
  await expectVisibleText(page, t('fees.empty.due.message'));
  await capture(page, 'list-empty');
  const selectFilter = filter =>
    page.getByRole('radio', { name: t(`fees.filters.${filter}`), exact: true }).click();

  const restoreReads = await holdReads(page, /invoices/);
  await selectFilter('paid');
  await capture(page, 'list-loading');
  await device.goOffline();
  await expectVisibleText(page, t('common.offline.title'));
  await capture(page, 'list-offline');
  await restoreReads();
});

test('list error', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.sunita);
  await expect(page.getByRole('button', { name: /tuition, ₹4,500/ })).toBeAttached();
  await failReads(page, /invoices/);
  await openTab(page, t('common.tabs.Fees'));
  await expectVisibleText(page, t('common.loadFailed'));
  await capture(page, 'list-error');
});

test('payment', async ({ backend, openDevice, t }) => {
  const { student, createOrder } = await createInvoiceScenario(backend);
  const { page } = await openDevice(student);
  await pressButton(page, /^January tuition/);
  await expectVisibleText(page, t('fees.statuses.unpaid'));
  await capture(page, 'invoice-unpaid');
  await pressButton(page, t('fees.payAmount', { amount: '₹4,500' }));
  await expect(getPaymentSheet(page)).toBeVisible();
  await capture(page, 'payment-sheet');
  await submitPayment(page, 'decline');
  await expectVisibleText(page, t('fees.notices.failed.title'));
  await capture(page, 'invoice-failed');
  await pressButton(page, t('fees.retryPayment'));
  await submitPayment(page, 'delay');
  await expectVisibleText(page, t('fees.notices.confirming.title'));
  await capture(page, 'invoice-pending');
  await reportPayment(backend, 'succeeded', await createOrder());
  await expectVisibleText(page, t('fees.invoice.shareReceipt'));
  await capture(page, 'receipt');
});

test('admin', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await expect(page.getByRole('button', { name: /₹/ })).toHaveCount(2);
  await capture(page, 'admin-home');
  await page.getByRole('button', { name: /₹/ }).first().click();
  const invoiceRow = page.getByRole('button', { name: /tuition, ₹4,500/ }).first();
  await expect(invoiceRow).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, 'admin-overdue');
  await invoiceRow.click();
  await expectVisibleText(page, t('fees.cancel.issueAction'));
  await capture(page, 'admin-invoice');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('fees.refunds.title'));
  await expectVisibleText(page, t('fees.refunds.hint'));
  await capture(page, 'refunds');
});

test('new invoice', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await pressButton(page, t('admin.person.newInvoice'));
  await fillField(page, t('fees.form.amountEach'), '45,50');
  await pressButton(page, t('fees.form.submit'));
  await expectVisibleText(page, t('errors.amount_invalid'));
  await capture(page, 'new-invoice-errors');

  await pressButton(page, new RegExp(t('common.select')));
  await page.getByRole('radio', { name: 'NORCET Morning' }).click();
  await fillField(page, t('fees.form.description'), 'February tuition');
  await fillField(page, t('fees.form.amountEach'), '4,500');
  await capture(page, 'new-invoice');
  await pressButton(page, t('fees.form.submit'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'new-invoice-confirm');
  await confirmDialog(page, t('common.cancel'));

  await page.getByRole('radio', { name: t('fees.form.recipientTypes.student') }).click();
  await pressButton(page, new RegExp(t('fees.form.chooseStudent')));
  await fillField(page, t('admin.people.search'), 'verma');
  await expect(page.getByRole('button', { name: /^Rohan Verma/ })).toBeVisible();
  await capture(page, 'new-invoice-student');
});
