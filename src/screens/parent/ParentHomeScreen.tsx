import type { ReactNode } from 'react';

export function ParentHomeScreen(): ReactNode {
  return null;
}
