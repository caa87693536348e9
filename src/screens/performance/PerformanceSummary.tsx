import type { ReactNode } from 'react';

export function PerformanceSummary(): ReactNode {
  return null;
}
