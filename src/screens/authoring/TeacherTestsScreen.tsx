import type { ReactNode } from 'react';

export function TeacherTestsScreen(): ReactNode {
  return null;
}
