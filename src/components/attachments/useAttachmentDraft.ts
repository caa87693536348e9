import { useEffect, useState } from 'react';
import { useUserScope } from '../../hooks/useUserScope';
import type { LocalFile } from '../../services/types';
import type { Attachment } from '../../store/outbox';

export interface AttachmentDraft {
  attachments: Attachment[];
  /** The FileStore directory for picked files. */
  outputDirectory: string;
  addFiles(files: LocalFile[]): void;
  removeAt(index: number): void;
  move(fromIndex: number, toIndex: number): void;
  /** Replaces the attachments with files that are already uploaded, or with none. */
  reset(urls?: string[]): void;
  /** Returns the attachments for the outbox, which then owns their files. */
  release(): Attachment[];
}

/** A form's attachments. Picked files that were not released are removed on unmount. */
export function useAttachmentDraft(): AttachmentDraft {
  const { services, fileDirectory } = useUserScope();
  const [ownedPaths] = useState(() => new Set<string>());
  const [attachments, setAttachments] = useState<Attachment[]>([]);

  useEffect(
    () => () => {
      Promise.allSettled([...ownedPaths].map(path => services.fileStore.remove(path)));
    },
    [ownedPaths, services],
  );

  return {
    attachments,
    outputDirectory: `${fileDirectory}/attachments`,

    addFiles(files) {
      files.forEach(file => ownedPaths.add(file.path));
      setAttachments(current => [...current, ...files.map(file => ({ file, url: null }))]);
    },

    removeAt: removedIndex =>
      setAttachments(current => current.filter((_, index) => index !== removedIndex)),

    move: (fromIndex, toIndex) =>
      setAttachments(current => {
        const reordered = [...current];
        reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
        return reordered;
      }),

    reset: (urls = []) => setAttachments(urls.map(url => ({ file: null, url }))),

    release() {
      attachments.forEach(({ file }) => file && ownedPaths.delete(file.path));
      return attachments;
    },
  };
}
