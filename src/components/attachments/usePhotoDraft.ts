import { useAction, type Action } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import type { ImageSource } from '../../services/types';
import { useAttachmentDirectory, type AttachmentDraft } from './useAttachmentDraft';

export interface PhotoDraft extends AttachmentDraft {
  maxCount: number;
  isFull: boolean;
  pickAction: Action<ImageSource>;
}

/** Adds the camera and the gallery to `draft`. */
export function usePhotoDraft(draft: AttachmentDraft, maxCount: number): PhotoDraft {
  const { imagePicker } = useServices();
  const outputDirectory = useAttachmentDirectory();
  const freeCount = maxCount - draft.attachments.length;

  const pickAction = useAction(
    async (source: ImageSource) => {
      draft.addFiles(
        await imagePicker.pickImages({ source, maxCount: freeCount, outputDirectory }),
      );
    },
    { errorDisplay: 'inline', worksOffline: true },
  );
  return { ...draft, maxCount, isFull: freeCount === 0, pickAction };
}
