import type { ReactNode } from 'react';

export function MaterialStorageRow(): ReactNode {
  return null;
}
