import type { ClassSession } from '@lamplight/domain';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  IconButton,
  IconLabel,
  Row,
  ScrollContent,
  Text,
} from '../../../components';
import { FullScreenButton } from '../../../components/video/FullScreenButton';
import { getLoadedData } from '../../../hooks/loadState';
import { useProfile } from '../../../hooks/useUserScope';
import type { RoomParticipant } from '../../../services/vendors/liveRoom';
import { spacing } from '../../../theme';
import { useOwnAttendance } from '../attendance/useOwnAttendance';
import { LeaveButton } from './exitButtons';
import { RoomScreen } from './RoomScreen';
import { Stage } from './Stage';
import { AttendanceProgress, QuestionCard } from './studentCards';
import { TrackButton } from './TrackButton';
import { UnmuteInvitation } from './UnmuteInvitation';
import { useHeartbeat } from './useHeartbeat';
import type { OwnHand } from './useOwnHand';
import type { JoinedRoom } from './useRoom';
import { useTrackSwitch } from './useTrackSwitch';

/** Below this window width, at a font scale of 1, the footer's labels need the width of its icons. */
const MIN_WIDTH_FOR_ICONS = 375;

function getHostActivity(host: RoomParticipant | undefined) {
  if (!host) {
    return 'away';
  }
  if (!host.tracks.microphone) {
    return 'muted';
  }
  return host.tracks.screen ? 'sharing' : 'speaking';
}

interface StudentRoomProps {
  session: ClassSession;
  room: JoinedRoom;
  hand: OwnHand;
  onRoomFull: () => void;
}

export function StudentRoom({ session, room, hand, onRoomFull }: StudentRoomProps): ReactNode {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { connection, participants } = room;
  const isConnected = room.status === 'connected';
  const attendance = getLoadedData(useOwnAttendance(session.id));
  const hasIntervalEnded = attendance?.isPresent === false;
  const setMicrophoneEnabled = useTrackSwitch(connection, 'microphone');
  useHeartbeat({ sessionId: session.id, isConnected, hasIntervalEnded, onRoomFull });

  const self = participants.find(({ id }) => id === userId);
  const host = participants.find(({ isHost }) => isHost);
  const otherSpeakers = participants.filter(
    ({ id, isHost, tracks }) => tracks.microphone && !isHost && id !== userId,
  );
  const isSpeaking = self?.tracks.microphone ?? false;
  const isRaised = hand.state === 'raised';

  function lowerHand(): void {
    hand.lower();
    if (isSpeaking) {
      setMicrophoneEnabled(false);
    }
  }

  const handLabel = t(`classes.hand.${isRaised ? 'lower' : 'raise'}`);
  const handProps = {
    // The rules deny a raise until the next attendance interval has opened.
    isDisabled: !isConnected || hasIntervalEnded,
    onPress: isRaised ? lowerHand : hand.raise,
  };
  const fullScreenButton = (
    <FullScreenButton isFullScreen={isFullScreen} onPress={() => setIsFullScreen(!isFullScreen)} />
  );
  const microphoneButton = (
    <TrackButton
      connection={connection}
      kind="microphone"
      isOn={isSpeaking}
      isDisabled={!isSpeaking}
    />
  );

  return (
    <RoomScreen
      session={{
        ...session,
        // The stored count can be a minute old, and so omit even this student.
        participantCount: Math.max(session.participantCount, participants.length),
      }}
      isFullScreen={isFullScreen}
      onExitFullScreen={() => setIsFullScreen(false)}
      stage={
        <>
          <Stage session={session} room={room} />
          {isFullScreen && (
            <Row style={styles.fullScreenControls}>
              {isSpeaking && microphoneButton}
              <IconButton
                {...handProps}
                icon={Hand}
                tone={isRaised ? 'primary' : undefined}
                accessibilityLabel={handLabel}
              />
              {fullScreenButton}
            </Row>
          )}
        </>
      }
      footer={
        <>
          {microphoneButton}
          <Button {...handProps} fill icon={hasIcons ? Hand : undefined} label={handLabel} />
          <LeaveButton hasIcon={hasIcons} />
        </>
      }
    >
      {!isFullScreen && (
        <ScrollContent>
          <Row gap="md">
            <Avatar name={session.teacherName} />
            <Column gap="none" fill>
              <Text variant="label">{session.teacherName}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`classes.live.hostActivity.${getHostActivity(host)}`)}
              </Text>
            </Column>
            {fullScreenButton}
          </Row>
          {otherSpeakers.map(({ id, name }) => (
            <IconLabel
              key={id}
              icon={Mic}
              color="success"
              label={t('classes.live.speaker', { name })}
            />
          ))}
          <QuestionCard state={isSpeaking ? 'speaking' : hand.state} />
          {attendance && <AttendanceProgress session={session} attendance={attendance} />}
        </ScrollContent>
      )}
      <UnmuteInvitation
        isVisible={isConnected && self?.isInvitedToUnmute === true}
        teacherName={session.teacherName}
        connection={connection}
      />
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  fullScreenControls: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
