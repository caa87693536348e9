import type { ReactNode } from 'react';

export function ChatThreadList(): ReactNode {
  return null;
}
