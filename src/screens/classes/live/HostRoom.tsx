import type { ClassSession } from '@lamplight/domain';
import Hand from 'lucide-react-native/icons/hand';
import MicOff from 'lucide-react-native/icons/mic-off';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconLabel, ItemList, PillGroup, RowSkeleton } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import type { RoomParticipant } from '../../../services/vendors/liveRoom';
import { spacing } from '../../../theme';
import { EndClassButton } from './exitButtons';
import { HandRow, ParticipantRow } from './hostRows';
import { RoomScreen } from './RoomScreen';
import { Stage } from './Stage';
import { TrackButton } from './TrackButton';
import type { JoinedRoom } from './useRoom';

const TRACK_KINDS = ['microphone', 'camera', 'screen'] as const;
const PANELS = ['hands', 'students'] as const;

/** `localeCompare` would create a collator for each comparison, which is slow on Hermes. */
const nameCollator = new Intl.Collator('en');

/** Speakers first, then by name. */
function compareParticipants(a: RoomParticipant, b: RoomParticipant): number {
  return (
    Number(b.tracks.microphone) - Number(a.tracks.microphone) ||
    nameCollator.compare(a.name, b.name)
  );
}

export function HostRoom({
  session,
  room,
}: {
  session: ClassSession;
  room: JoinedRoom;
}): ReactNode {
  const { t } = useTranslation();
  const { handRaises } = useServices();
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('hands');
  const queueState = useSubscription(['handQueue', session.id], () =>
    handRaises.subscribeToHandQueue(session),
  );
  const tracks = room.participants.find(({ isHost }) => isHost)?.tracks;
  const students = room.participants.filter(({ isHost }) => !isHost);
  const counts = { hands: getLoadedData(queueState)?.length ?? 0, students: students.length };

  return (
    <RoomScreen
      // The host's list is complete, and the stored count can be a minute old.
      session={{ ...session, participantCount: room.participants.length }}
      stage={<Stage session={session} room={room} />}
      footer={
        <>
          {TRACK_KINDS.map(kind => (
            <TrackButton
              key={kind}
              connection={room.connection}
              kind={kind}
              isOn={tracks?.[kind]}
              isDisabled={room.status !== 'connected'}
            />
          ))}
          <EndClassButton sessionId={session.id} />
        </>
      }
    >
      <Column gap="xs" style={styles.panelHeader}>
        {!tracks?.microphone && (
          <IconLabel icon={MicOff} color="accent" label={t('classes.host.mutedHint')} />
        )}
        <PillGroup
          options={PANELS.map(value => ({
            value,
            label: `${t(`classes.host.${value}.title`)} (${counts[value]})`,
          }))}
          value={panel}
          onChange={setPanel}
        />
      </Column>
      {panel === 'hands' ? (
        <ItemList
          key="hands"
          isCompact
          state={queueState}
          skeleton={<RowSkeleton count={2} />}
          // The key discards a row's pending action when the list recycles it for another student.
          renderItem={(hand, index) => (
            <HandRow key={hand.id} hand={hand} isFirst={index === 0} room={room} />
          )}
          empty={{
            icon: Hand,
            title: t('classes.host.hands.emptyTitle'),
            message: t('classes.host.hands.emptyMessage'),
          }}
        />
      ) : (
        <ItemList
          key="students"
          isCompact
          state={{ status: 'content', data: students.sort(compareParticipants) }}
          renderItem={participant => <ParticipantRow participant={participant} room={room} />}
          empty={{
            icon: Users,
            title: t('classes.host.students.emptyTitle'),
            message: t('classes.host.students.emptyMessage'),
          }}
        />
      )}
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  panelHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
