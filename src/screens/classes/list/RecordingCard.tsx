import {
  getRecordingPositionKey,
  isPlaybackComplete,
  MINUTE_MS,
  type ClassSession,
} from '@lamplight/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Column, Icon, IconCircle, ProgressBar, Row, Text } from '../../../components';
import { formatElapsedTime } from '../../../components/video/formatElapsedTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { usePlaybackPosition } from '../../../hooks/usePlaybackPosition';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useSessionByline } from './useSessionByline';

export const THUMBNAIL_WIDTH = 84;

export function RecordingCard({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useMainNavigation();
  const { formatDay, formatDuration } = useFormatters();
  const byline = useSessionByline(session);
  const position = usePlaybackPosition(getRecordingPositionKey(session.id));
  const isRecorded = session.status === 'recorded';
  const isWatched = position !== null && isPlaybackComplete(position);
  const lengthMs = (session.endedAt ?? 0) - (session.startedAt ?? 0);
  const subtitle = `${formatDay(session.startAt)} · ${byline}`;

  function getProgressText(): string | undefined {
    if (!isRecorded) {
      return t('classes.recording.pending');
    }
    if (position === null) {
      return undefined;
    }
    const time = formatElapsedTime(position.durationSeconds - position.positionSeconds);
    return isWatched ? t('classes.recording.watched') : t('classes.recording.timeLeft', { time });
  }
  const progressText = getProgressText();

  return (
    <Card
      accessibilityLabel={[session.title, subtitle, progressText].filter(Boolean).join(', ')}
      onPress={() => navigate(isRecorded ? 'Recording' : 'ClassDetail', { sessionId: session.id })}
      style={styles.card}
    >
      <View style={[styles.thumbnail, !isRecorded && styles.pendingThumbnail]}>
        {isRecorded ? (
          <>
            <IconCircle icon={Play} tone="primary" size={32} />
            <Text variant="caption" color="onFeatureSecondary" maxFontSizeMultiplier={1}>
              {formatDuration(Math.max(lengthMs, MINUTE_MS))}
            </Text>
          </>
        ) : (
          <Icon icon={Hourglass} size={24} color="textSecondary" />
        )}
      </View>
      <Column gap="xs" fill>
        <Column gap="none">
          <Text variant="label" numberOfLines={2}>
            {session.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        {progressText && (
          <Row>
            {position && !isWatched ? (
              <>
                <Column fill>
                  <ProgressBar
                    fraction={position.positionSeconds / position.durationSeconds}
                    accessibilityLabel={progressText}
                  />
                </Column>
                <Text variant="caption" color="textSecondary">
                  {progressText}
                </Text>
              </>
            ) : (
              <Badge
                label={progressText}
                tone={isWatched ? 'success' : 'accent'}
                icon={isWatched ? Check : undefined}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 68,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.feature,
  },
  pendingThumbnail: { backgroundColor: colors.fill },
}));
