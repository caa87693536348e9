import { useEffect } from 'react';
import { createDraftSync } from '../store/drafts/draftSync';
import { useUserInstance } from './useUserScope';

export function useDraftSync(): void {
  const draftSync = useUserInstance(createDraftSync);
  useEffect(() => draftSync.start(), [draftSync]);
}
