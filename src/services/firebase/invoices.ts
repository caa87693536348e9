import type { FirebaseClient } from './client';

export type InvoiceService = Record<never, never>;

export function createInvoiceService(_client: FirebaseClient): InvoiceService {
  return {};
}
