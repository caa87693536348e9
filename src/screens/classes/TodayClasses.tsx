import type { ReactNode } from 'react';

export function TodayClasses(): ReactNode {
  return null;
}
