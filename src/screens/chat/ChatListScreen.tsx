import type { ReactNode } from 'react';

export function ChatListScreen(): ReactNode {
  return null;
}
