import type { ReactNode } from 'react';

export function DueAssignmentRows(): ReactNode {
  return null;
}
