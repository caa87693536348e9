import type { ReactNode } from 'react';

export function NextClassCard(): ReactNode {
  return null;
}
