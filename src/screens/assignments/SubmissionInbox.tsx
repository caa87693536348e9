import type { ReactNode } from 'react';

export function SubmissionInbox(): ReactNode {
  return null;
}
