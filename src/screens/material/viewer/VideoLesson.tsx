import type { Material } from '@lamplight/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconLabel, Row, ScrollContent, Text } from '../../../components';
import { VideoPlayer } from '../../../components/video/VideoPlayer';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { DownloadCard } from './DownloadCard';
import { useDownloadState } from '../useMaterialContent';

export function VideoLesson({ material, uri }: { material: Material; uri: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { copy, download } = useDownloadState(material);

  return (
    <>
      <VideoPlayer uri={uri} positionKey={`material-${material.id}`} style={styles.player} />
      <ScrollContent>
        <Card gap="sm">
          <Text variant="subheading">{material.title}</Text>
          <Row gap="md" wrap>
            <IconLabel
              icon={Clock}
              label={t('material.viewer.updatedOn', { date: formatDate(material.updatedAt) })}
            />
            {copy && <IconLabel icon={CircleCheck} color="success" label={t('material.saved')} />}
          </Row>
        </Card>
        {download?.status === 'active' && <DownloadCard material={material} />}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({ player: { marginBottom: spacing.md } });
