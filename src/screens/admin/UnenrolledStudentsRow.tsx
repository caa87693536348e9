import type { ReactNode } from 'react';

export function UnenrolledStudentsRow(): ReactNode {
  return null;
}
