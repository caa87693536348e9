import type { ReactNode } from 'react';

export function DoubtInbox(): ReactNode {
  return null;
}
