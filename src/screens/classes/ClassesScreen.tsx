import type { ReactNode } from 'react';

export function ClassesScreen(): ReactNode {
  return null;
}
