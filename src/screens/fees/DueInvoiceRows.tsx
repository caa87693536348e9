import type { ReactNode } from 'react';

export function DueInvoiceRows(_props: { studentId: string }): ReactNode {
  return null;
}
