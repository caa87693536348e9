import type { Material } from '@lamplight/domain';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconCircle, ProgressBar, Row, Text } from '../../../components';
import { formatFileSize, MATERIAL_TYPE_STYLES } from '../materialDisplay';
import { useDownloadState } from '../useMaterialContent';

interface DownloadCardProps {
  material: Material;
  /** Offers to stream a video while it downloads. */
  onStream?: () => void;
}

export function DownloadCard({ material, onStream }: DownloadCardProps): ReactNode {
  const { t } = useTranslation();
  const { download } = useDownloadState(material);
  const fraction = download?.status === 'active' ? download.fraction : 0;

  return (
    <Card>
      <Row gap="md">
        <IconCircle {...MATERIAL_TYPE_STYLES[material.type]} />
        <Column gap="none" fill>
          <Text variant="label">{t('material.viewer.saving')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('material.viewer.progress', {
              percentage: Math.round(fraction * 100),
              size: formatFileSize(material.sizeBytes),
            })}
          </Text>
        </Column>
      </Row>
      <ProgressBar fraction={fraction} accessibilityLabel={t('material.viewer.saving')} />
      {onStream && <Button icon={Play} label={t('material.viewer.watchNow')} onPress={onStream} />}
    </Card>
  );
}
