import type { ReactNode } from 'react';

export function DeletionRequestsRow(): ReactNode {
  return null;
}
