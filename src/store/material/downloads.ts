import { AppError, sumValues, type Material } from '@lamplight/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '../persistedStore';
import type { UserScope } from '../userScope';

// iOS's video player recognizes a local file by its extension.
const FILE_EXTENSIONS = { pdf: 'pdf', video: 'mp4' };

export interface SavedCopy {
  contentId: string;
  /** A FileStore path. Null for a note, whose text is in key-value storage. */
  path: string | null;
  sizeBytes: number;
  savedAt: number;
}

export type Download =
  { status: 'active'; fraction: number } | { status: 'failed'; error: AppError };

export interface MaterialDownloads {
  /** By material ID. */
  copyStore: StoreApi<Record<string, SavedCopy | undefined>>;
  /** By content ID. */
  downloadStore: StoreApi<Record<string, Download | undefined>>;
  /** The last page read of each PDF, by material ID. */
  pageStore: StoreApi<Record<string, number | undefined>>;
  /** Replaces an older copy once the download has succeeded. A failure goes to `downloadStore`. */
  saveCopy(material: Material): Promise<void>;
  /** Returns a note's text or a file's URI, or null when the device has lost it. */
  openCopy(materialId: string): Promise<string | null>;
  removeCopy(materialId: string): Promise<void>;
  removeAllCopies(): Promise<void>;
  measureStoredBytes(): Promise<number>;
}

export function createMaterialDownloads(scope: UserScope): MaterialDownloads {
  const { storage, services } = scope;
  const directory = `${scope.fileDirectory}/material`;
  const copyStore: MaterialDownloads['copyStore'] = createPersistedStore(storage, {
    name: 'materialCopies',
    version: 1,
    initialState: {},
  });
  const pageStore: MaterialDownloads['pageStore'] = createPersistedStore(storage, {
    name: 'materialPages',
    version: 1,
    initialState: {},
  });
  const downloadStore: MaterialDownloads['downloadStore'] = createStore(() => ({}));
  // A download cannot be cancelled. One whose content is no longer requested is dropped at its end.
  const requestedContentIds = new Map<string, string>();
  scope.signOutTasks.add(async () => requestedContentIds.clear());

  const getNoteKey = (materialId: string): string => `materialNotes/${materialId}`;
  const isRequested = ({ id, contentId }: Material): boolean =>
    requestedContentIds.get(id) === contentId;

  async function downloadContent(material: Material): Promise<string | null> {
    const { id, contentId, type, url } = material;
    if (type === 'note' || url === null) {
      const note = await services.materials.fetchNote(id);
      if (note === null) {
        throw new AppError('not_found', `material ${id} has no note`);
      }
      if (isRequested(material)) {
        await storage.setItem(getNoteKey(id), note.text);
      }
      return null;
    }
    const path = `${directory}/${id}/${contentId}.${FILE_EXTENSIONS[type]}`;
    await services.fileStore.download(await services.mediaStore.getUrl(url), path, fraction =>
      downloadStore.setState({ [contentId]: { status: 'active', fraction } }),
    );
    return path;
  }

  async function saveCopy(material: Material): Promise<void> {
    const { id, contentId, sizeBytes } = material;
    requestedContentIds.set(id, contentId);
    if (downloadStore.getState()[contentId]?.status === 'active') {
      return;
    }
    downloadStore.setState({ [contentId]: { status: 'active', fraction: 0 } });
    try {
      const path = await downloadContent(material);
      const obsoletePath = isRequested(material) ? copyStore.getState()[id]?.path : path;
      if (isRequested(material)) {
        const savedAt = scope.serverClock.getTime();
        copyStore.setState({ [id]: { contentId, path, sizeBytes, savedAt } });
      }
      if (obsoletePath && obsoletePath !== copyStore.getState()[id]?.path) {
        await services.fileStore.remove(obsoletePath);
      }
      downloadStore.setState({ [contentId]: undefined });
    } catch (cause) {
      const error =
        cause instanceof AppError ? cause : new AppError('download_failed', String(cause));
      downloadStore.setState({ [contentId]: { status: 'failed', error } });
    }
  }

  async function removeCopy(materialId: string): Promise<void> {
    const copy = copyStore.getState()[materialId];
    requestedContentIds.delete(materialId);
    if (copy) {
      await (copy.path
        ? services.fileStore.remove(copy.path)
        : storage.removeItem(getNoteKey(materialId)));
      copyStore.setState(({ [materialId]: _copy, ...others }) => others, true);
    }
  }

  return {
    copyStore,
    downloadStore,
    pageStore,
    saveCopy,
    removeCopy,

    async openCopy(materialId) {
      const path = copyStore.getState()[materialId]?.path;
      return path ? services.fileStore.findUri(path) : storage.getItem(getNoteKey(materialId));
    },

    async removeAllCopies() {
      requestedContentIds.clear();
      await services.fileStore.remove(directory);
      await Promise.all(Object.keys(copyStore.getState()).map(removeCopy));
    },

    async measureStoredBytes() {
      const noteSizes = Object.values(copyStore.getState()).map(copy =>
        copy?.path === null ? copy.sizeBytes : 0,
      );
      return sumValues([await services.fileStore.getDirectorySize(directory), ...noteSizes]);
    },
  };
}
