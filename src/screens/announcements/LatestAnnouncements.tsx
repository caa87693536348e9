import type { ReactNode } from 'react';

export function LatestAnnouncements(): ReactNode {
  return null;
}
