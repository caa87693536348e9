import type { ReactNode } from 'react';

export function WardTeacherRows(_props: { studentId: string; batchIds: string[] }): ReactNode {
  return null;
}
