import type { ReactNode } from 'react';

export function DueTestRows(): ReactNode {
  return null;
}
