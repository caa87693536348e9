import { useEffect } from 'react';
import { useOutbox } from './useOutbox';

export function useOutboxSync(): void {
  const outbox = useOutbox();
  useEffect(() => outbox.start(), [outbox]);
}
