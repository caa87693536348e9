import type { ReactNode } from 'react';

/** `baseUrl` is the URL of the payment fake's router. */
export function PaymentOutcomeControl(_props: { baseUrl: string }): ReactNode {
  return null;
}
