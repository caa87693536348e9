import { SECOND_MS, type ClassSession } from '@lamplight/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Text } from '../../../components';
import { formatElapsedTime } from '../../../components/video/formatElapsedTime';
import { VideoMessage } from '../../../components/video/VideoMessage';
import { useServerTime } from '../../../hooks/useServerTime';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { LiveBadge } from '../SessionBadges';
import type { JoinedRoom } from './useRoom';

function ElapsedBadge({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedMs = useServerTime(SECOND_MS) - startedAt;
  return <LiveBadge suffix={formatElapsedTime(elapsedMs / SECOND_MS)} />;
}

/** The host's screen with their camera in a corner, or the camera alone. */
export function Stage({ session, room }: { session: ClassSession; room: JoinedRoom }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { TrackView } = room.connection;
  const host = room.participants.find(participant => participant.isHost);

  if (room.status === 'reconnecting') {
    return (
      <VideoMessage
        title={t('classes.live.reconnecting')}
        message={t('classes.live.reconnectingHint')}
      />
    );
  }
  if (!host) {
    return (
      <VideoMessage
        icon={Hourglass}
        title={t('classes.live.waiting')}
        message={t('classes.live.waitingHint')}
      />
    );
  }

  const { camera: isCameraOn, screen: isScreenShared } = host.tracks;
  return (
    <>
      {isScreenShared && (
        <TrackView participantId={host.id} kind="screen" style={StyleSheet.absoluteFill} />
      )}
      <Column
        gap="sm"
        align="center"
        justify="center"
        style={[styles.camera, isScreenShared ? styles.cornerCamera : StyleSheet.absoluteFill]}
      >
        {isCameraOn ? (
          <TrackView participantId={host.id} kind="camera" style={StyleSheet.absoluteFill} />
        ) : (
          <Avatar name={host.name} size={isScreenShared ? 44 : 72} />
        )}
        {!isCameraOn && !isScreenShared && (
          <Text variant="caption" color="onFeatureSecondary">
            {t('classes.live.cameraOff')}
          </Text>
        )}
      </Column>
      <View style={styles.badge}>
        <ElapsedBadge startedAt={session.startedAt ?? session.startAt} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  camera: { overflow: 'hidden', backgroundColor: colors.feature },
  cornerCamera: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    height: '48%',
    maxHeight: 132,
    aspectRatio: 5 / 6,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  badge: { position: 'absolute', top: spacing.md, left: spacing.lg },
}));
