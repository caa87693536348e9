import { useState } from 'react';
import { useIsOnline } from '../../hooks/useAppScope';

/** False from an offline start until the first connection, while no section of Home has data. */
export function useHasBeenOnline(): boolean {
  const isOnline = useIsOnline();
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) {
    setHasBeenOnline(true);
  }
  return hasBeenOnline;
}
