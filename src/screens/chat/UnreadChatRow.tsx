import type { ReactNode } from 'react';

export function UnreadChatRow(): ReactNode {
  return null;
}
