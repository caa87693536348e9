import type { ReactNode } from 'react';

export function DoubtsScreen(): ReactNode {
  return null;
}
