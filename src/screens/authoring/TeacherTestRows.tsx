import type { ReactNode } from 'react';

export function TeacherTestRows(): ReactNode {
  return null;
}
