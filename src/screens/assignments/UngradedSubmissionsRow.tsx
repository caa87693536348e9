import type { ReactNode } from 'react';

export function UngradedSubmissionsRow(): ReactNode {
  return null;
}
