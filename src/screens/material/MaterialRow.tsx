import { isRecentlyUpdated, type Material } from '@lamplight/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, IconLabel, ListRow, Text } from '../../components';
import { useAppScope } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatFileSize, MATERIAL_TYPE_STYLES } from './materialDisplay';
import { useDownloadState } from './useMaterialContent';

interface MaterialRowProps {
  material: Material;
  /** For lists that are not grouped by topic. */
  showsTopic?: boolean;
}

export function MaterialRow({ material, showsTopic = false }: MaterialRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { serverClock } = useAppScope();
  const { copy, download } = useDownloadState(material);
  const { id, title, type, topic, sizeBytes } = material;
  const isUpdated = isRecentlyUpdated(material, serverClock.getTime());

  const subtitle = [
    t(`material.types.${type}`),
    type !== 'note' && formatFileSize(sizeBytes),
    showsTopic && topic,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      {...MATERIAL_TYPE_STYLES[type]}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[
        title,
        subtitle,
        isUpdated && t('material.updated'),
        copy && t('material.saved'),
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        <Column gap="xs" align="flex-end">
          {isUpdated && <Badge tone="accent" label={t('material.updated')} />}
          {download?.status === 'active' ? (
            <Text variant="caption" color="textSecondary">
              {Math.round(download.fraction * 100)}%
            </Text>
          ) : (
            copy && <IconLabel icon={CircleCheck} color="success" label={t('material.saved')} />
          )}
        </Column>
      }
      onPress={() => navigate('MaterialViewer', { materialId: id })}
    />
  );
}
