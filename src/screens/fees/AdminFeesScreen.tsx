import type { ReactNode } from 'react';

export function AdminFeesScreen(): ReactNode {
  return null;
}
