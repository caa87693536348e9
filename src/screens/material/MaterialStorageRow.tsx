import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ListRow } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useAction } from '../../hooks/useAction';
import { useFetch } from '../../hooks/useFetch';
import { useUserInstance } from '../../hooks/useUserScope';
import { confirmAction } from '../../store/dialogStore';
import { createMaterialDownloads } from '../../store/material/downloads';
import { formatFileSize } from './materialDisplay';

export function MaterialStorageRow(): ReactNode {
  const { t } = useTranslation();
  const downloads = useUserInstance(createMaterialDownloads);
  const copyCount = useStore(downloads.copyStore, copies => Object.keys(copies).length);
  const storedBytes = getLoadedData(
    useFetch(['materialStorage', copyCount], downloads.measureStoredBytes),
  );

  const clearAction = useAction(
    async () => {
      const isConfirmed = await confirmAction({
        title: t('material.storage.clearTitle'),
        message: t('material.storage.clearMessage'),
        confirmLabel: t('material.storage.clear'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await downloads.removeAllCopies();
      }
    },
    { worksOffline: true },
  );

  const usage = [
    t('material.fileCount', { count: copyCount }),
    ...(storedBytes === undefined ? [] : [formatFileSize(storedBytes)]),
  ].join(' · ');

  return (
    <ListRow
      icon={HardDrive}
      tone="info"
      title={t('material.storage.title')}
      subtitle={copyCount > 0 ? usage : t('material.storage.empty')}
      action={
        copyCount > 0 && (
          <Button
            variant="secondary"
            isCompact
            label={t('material.storage.clear')}
            onPress={clearAction.run}
          />
        )
      }
    />
  );
}
