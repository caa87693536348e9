import { createWebhookEndpoint } from '../common/createWebhookEndpoint';
import type { FunctionArea } from '../common/types';
import { cancelInvoice, cancelIssue } from './cancelInvoices';
import { createPaymentOrder } from './createPaymentOrder';
import { issueInvoices } from './issueInvoices';
import { handlePaymentWebhook } from './receivePayment';
import { markRefunded } from './refunds';
import { settleInvoice, undoSettlement } from './settlements';

export const feeArea: FunctionArea = {
  callables: {
    issueInvoices,
    cancelInvoice,
    cancelIssue,
    settleInvoice,
    undoSettlement,
    markRefunded,
    createPaymentOrder,
  },
  createEndpoints: dependencies => ({
    receivePayment: createWebhookEndpoint(webhook => handlePaymentWebhook(dependencies, webhook)),
  }),
};
