import { useEffect, useState } from 'react';
import { useUserScope } from '../../hooks/useUserScope';
import type { LocalFile } from '../../services/types';
import type { Attachment } from '../../store/outbox';

export interface AttachmentDraft {
  attachments: Attachment[];

  addFiles(files: LocalFile[]): void;
  removeAt(index: number): void;
  move(fromIndex: number, toIndex: number): void;
  /** Replaces the attachments with files that are already uploaded, or with none. */
  reset(urls?: string[]): void;
  /** Returns the attachments for the outbox, which then owns their files. */
  release(): Attachment[];
}

/** The editing methods of a draft whose list `updateAttachments` stores. */
export function createDraftEditor(
  updateAttachments: (getAttachments: (current: Attachment[]) => Attachment[]) => void,
): Omit<AttachmentDraft, 'attachments' | 'release'> {
  return {
    addFiles: files =>
      updateAttachments(current => [...current, ...files.map(file => ({ file, url: null }))]),

    removeAt: removedIndex =>
      updateAttachments(current => current.filter((_, index) => index !== removedIndex)),

    move: (fromIndex, toIndex) =>
      updateAttachments(current => {
        const reordered = [...current];
        reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
        return reordered;
      }),

    reset: (urls = []) => updateAttachments(() => urls.map(url => ({ file: null, url }))),
  };
}

/** The FileStore directory for picked files. */
export function useAttachmentDirectory(): string {
  return `${useUserScope().fileDirectory}/attachments`;
}

/** A form's attachments. Picked files that were not released are removed on unmount. */
export function useAttachmentDraft(): AttachmentDraft {
  const { services } = useUserScope();
  const [ownedPaths] = useState(() => new Set<string>());
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const editor = createDraftEditor(setAttachments);

  useEffect(
    () => () => {
      Promise.allSettled([...ownedPaths].map(path => services.fileStore.remove(path)));
    },
    [ownedPaths, services],
  );

  return {
    ...editor,
    attachments,

    addFiles(files) {
      files.forEach(file => ownedPaths.add(file.path));
      editor.addFiles(files);
    },

    release() {
      attachments.forEach(({ file }) => file && ownedPaths.delete(file.path));
      return attachments;
    },
  };
}
