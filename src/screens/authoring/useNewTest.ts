import { createDraftContent } from '@lamplight/domain';
import { useAppScope } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile, useUserInstance } from '../../hooks/useUserScope';
import { createDraftStore } from '../../store/drafts/draftStore';

/** Returns a function that opens the editor on a new draft. */
export function useNewTest(): () => void {
  const { navigate } = useMainNavigation();
  const { serverClock } = useAppScope();
  const { createDraft } = useUserInstance(createDraftStore);
  const [firstBatchId = null, secondBatchId] = useProfile().batchIds;
  // With several batches, a default could send the test to the wrong students.
  const batchId = secondBatchId === undefined ? firstBatchId : null;
  return () =>
    navigate('TestEditor', {
      draftId: createDraft(createDraftContent(batchId, serverClock.getTime())),
    });
}
