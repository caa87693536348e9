import type { Doubt } from '@lamplight/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Column, Icon, Row, Skeleton, StoredImage, Text } from '../../components';
import { getSubjectStyle } from '../../components/study/subjectStyles';
import { useTimeAgoFormatter } from '../../hooks/useTimeAgoFormatter';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { createThemedStyles, radii, spacing } from '../../theme';
import { getDoubtSummary } from './doubtText';

const THUMBNAIL_SIZE = 68;
const SKELETON_COUNT = 4;

interface DoubtCardProps {
  doubt: Doubt;
  /** Who asked, for a teacher. */
  byline?: string;
}

export function DoubtCard({ doubt, byline }: DoubtCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useMainNavigation();
  const formatTimeAgo = useTimeAgoFormatter();
  const subject = t(`doubts.subjects.${doubt.subject}`);
  const summary = getDoubtSummary(t, doubt);
  const timeAgo = formatTimeAgo(doubt.updatedAt);
  const isFollowUp = doubt.status === 'open' && doubt.updatedAt > doubt.createdAt;
  const timeLabel = isFollowUp ? t('doubts.followUp', { timeAgo }) : timeAgo;

  return (
    <Card
      accessibilityLabel={[summary, subject, byline, timeLabel].filter(Boolean).join(', ')}
      onPress={() => navigate('Doubt', { doubtId: doubt.id })}
      style={styles.card}
    >
      {doubt.imageUrl === null ? (
        <View style={[styles.thumbnail, styles.questionThumbnail]}>
          <Icon icon={ClipboardList} size={28} color="accent" />
        </View>
      ) : (
        <StoredImage
          url={doubt.imageUrl}
          accessibilityLabel={t('doubts.photo')}
          isThumbnail
          style={styles.thumbnail}
        />
      )}
      <Column gap="xs" fill>
        <Text variant="label" numberOfLines={2}>
          {summary}
        </Text>
        {byline !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {byline}
          </Text>
        )}
        <Row justify="space-between" wrap style={styles.details}>
          <Badge label={subject} tone={getSubjectStyle(doubt.subject).tone} />
          <Text variant="caption" color="textSecondary">
            {timeLabel}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

export function DoubtCardSkeleton(): ReactNode {
  const styles = useStyles();
  return Array.from({ length: SKELETON_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      <Column gap="sm" fill>
        <Skeleton width="90%" />
        <Skeleton width="55%" />
        <Skeleton width={88} height={20} />
      </Column>
    </Card>
  ));
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  questionThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  details: { rowGap: spacing.xs },
}));
