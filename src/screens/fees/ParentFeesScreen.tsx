import type { ReactNode } from 'react';

export function ParentFeesScreen(): ReactNode {
  return null;
}
