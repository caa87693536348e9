import type { Material } from '@lamplight/domain';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { getLoadedData, type LoadState } from '../../hooks/loadState';
import { useIsOnline } from '../../hooks/useAppScope';
import { useFetch } from '../../hooks/useFetch';
import { useUserInstance } from '../../hooks/useUserScope';
import {
  createMaterialDownloads,
  type Download,
  type SavedCopy,
} from '../../store/material/downloads';

export interface MaterialContent {
  /** A note's text, or a file's URI. */
  source: string;
  /** The copy is an earlier version, because the current one cannot be downloaded. */
  isOutdated: boolean;
}

export function useDownloadState({ id, contentId }: Material): {
  copy?: SavedCopy;
  download?: Download;
} {
  const downloads = useUserInstance(createMaterialDownloads);
  return {
    copy: useStore(downloads.copyStore, copies => copies[id]),
    download: useStore(downloads.downloadStore, downloadsById => downloadsById[contentId]),
  };
}

/** Opens the device's copy of `material`, after downloading the current version if necessary. */
export function useMaterialContent(material: Material): LoadState<MaterialContent> {
  const { id, contentId } = material;
  const downloads = useUserInstance(createMaterialDownloads);
  const isOnline = useIsOnline();
  const { copy, download } = useDownloadState(material);
  const isOutdated = copy?.contentId !== contentId;

  const sourceState = useFetch(
    ['materialCopy', id, copy],
    copy ? () => downloads.openCopy(id) : null,
  );
  const source = getLoadedData(sourceState);
  const needsDownload = isOutdated || source === null;
  const saveCopy = useEffectEvent(() => downloads.saveCopy(material));

  useEffect(() => {
    if (needsDownload && isOnline) {
      saveCopy();
    }
  }, [needsDownload, isOnline, contentId]);

  const canDownload = isOnline && download?.status !== 'failed';
  if (typeof source === 'string' && !(isOutdated && canDownload)) {
    return { status: 'content', data: { source, isOutdated } };
  }
  if (sourceState.status === 'error') {
    return sourceState;
  }
  if (canDownload || (copy && source === undefined)) {
    return { status: 'loading' };
  }
  return isOnline && download?.status === 'failed'
    ? { status: 'error', error: download.error, retry: () => downloads.saveCopy(material) }
    : { status: 'offline' };
}
