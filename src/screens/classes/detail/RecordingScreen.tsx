import { getRecordingPositionKey, type ClassSession } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
  Text,
} from '../../../components';
import { VideoPlayer } from '../../../components/video/VideoPlayer';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import type { ScreenProps } from '../../../navigation/types';
import { radii, spacing } from '../../../theme';
import { SessionAttendanceRow } from '../attendance/SessionAttendanceRow';
import { SessionLoader } from '../SessionLoader';
import { SessionFacts } from './SessionFacts';
import { SessionNotice } from './SessionSummary';

const PLAYER_SKELETON_HEIGHT = 200;

function RecordingPlayer({ sessionId, storedUrl }: { sessionId: string; storedUrl: string }) {
  const { mediaStore } = useServices();
  // A refetch could return a newly signed address, which would restart the video.
  const uriState = useFetch(['recordingUri', storedUrl], () => mediaStore.getUrl(storedUrl), {
    staleTime: Infinity,
  });
  return (
    <StateView
      isCompact
      state={uriState}
      skeleton={<Skeleton height={PLAYER_SKELETON_HEIGHT} radius={radii.card} />}
      wrapPlaceholder={placeholder => <View style={styles.placeholder}>{placeholder}</View>}
    >
      {uri => <VideoPlayer uri={uri} positionKey={getRecordingPositionKey(sessionId)} />}
    </StateView>
  );
}

function Recording({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasGradient={false} header={<ScreenHeader title={t('classes.recording.title')} />}>
      {session.recordingUrl !== null && (
        <RecordingPlayer sessionId={session.id} storedUrl={session.recordingUrl} />
      )}
      <ScrollContent>
        <Text variant="heading" role="heading" style={styles.title}>
          {session.title}
        </Text>
        <SessionFacts session={session} />
        {session.endedAt !== null && <SessionAttendanceRow session={session} />}
        <SessionNotice session={session} />
      </ScrollContent>
    </Screen>
  );
}

export function RecordingScreen({ route }: ScreenProps<'Recording'>): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader sessionId={route.params.sessionId} title={t('classes.recording.title')}>
      {session => <Recording session={session} />}
    </SessionLoader>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.md },
});
