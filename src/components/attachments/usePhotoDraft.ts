import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import type { ImageSource } from '../../services/types';
import { useAttachmentDraft, type AttachmentDraft } from './useAttachmentDraft';

export interface PhotoDraft extends AttachmentDraft {
  maxCount: number;
  isFull: boolean;
  pickAction: Action<ImageSource>;
}

export function usePhotoDraft(maxCount: number): PhotoDraft {
  const { imagePicker } = useServices();
  const draft = useAttachmentDraft();
  const freeCount = maxCount - draft.attachments.length;

  const pickAction = useAction(
    async (source: ImageSource) => {
      const { outputDirectory } = draft;
      draft.addFiles(
        await imagePicker.pickImages({ source, maxCount: freeCount, outputDirectory }),
      );
    },
    { errorDisplay: 'inline', worksOffline: true },
  );
  return { ...draft, maxCount, isFull: freeCount === 0, pickAction };
}
