import { getRecordingPositionKey, type ClassSession } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader, ScrollContent, StateView, Text } from '../../../components';
import { VideoPlayer } from '../../../components/video/VideoPlayer';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { SessionAttendanceRow } from '../attendance/SessionAttendanceRow';
import { SessionLoader } from '../SessionLoader';
import { VideoSkeleton } from '../skeletons';
import { RenameSessionRow } from './RenameSessionRow';
import { SessionFacts } from './SessionFacts';
import { SessionNotice } from './SessionSummary';

function RecordingPlayer({ sessionId, storedUrl }: { sessionId: string; storedUrl: string }) {
  const { mediaStore } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  // A newly signed address restarts the video, so only Retry replaces one that may have expired.
  const uriState = useFetch(
    ['recordingUri', storedUrl, retryCount],
    () => mediaStore.getUrl(storedUrl),
    { staleTime: Infinity },
  );
  return (
    <StateView
      isCompact
      state={uriState}
      skeleton={<VideoSkeleton />}
      wrapPlaceholder={placeholder => <View style={styles.placeholder}>{placeholder}</View>}
    >
      {uri => (
        <VideoPlayer
          key={retryCount}
          uri={uri}
          positionKey={getRecordingPositionKey(sessionId)}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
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
        <RenameSessionRow session={session} />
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
