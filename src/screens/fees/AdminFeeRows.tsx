import type { ReactNode } from 'react';

export function AdminFeeRows(): ReactNode {
  return null;
}
