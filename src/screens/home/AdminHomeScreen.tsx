import type { ReactNode } from 'react';

export function AdminHomeScreen(): ReactNode {
  return null;
}
