import type { ReactNode } from 'react';

export function StudentTestsScreen(): ReactNode {
  return null;
}
