import type { ReactNode } from 'react';

export function ParentLinksSection(_props: { studentId: string; studentName: string }): ReactNode {
  return null;
}
