import type { ReactNode } from 'react';

export function OpenDoubtsRow(): ReactNode {
  return null;
}
