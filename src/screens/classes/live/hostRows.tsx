import { MINUTE_MS, SECOND_MS, type HandRaise } from '@lamplight/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  Row,
  Text,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useServerTime } from '../../../hooks/useServerTime';
import type { RoomParticipant } from '../../../services/vendors/liveRoom';
import { useMicrophoneControl } from './useMicrophoneControl';
import type { JoinedRoom } from './useRoom';

const WAITING_TICK_MS = 15 * SECOND_MS;

interface HandRowProps {
  hand: HandRaise;
  isFirst: boolean;
  room: JoinedRoom;
}

export function HandRow({ hand, isFirst, room }: HandRowProps): ReactNode {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { sessionId, studentId, studentName } = hand;
  const microphone = useMicrophoneControl(room, { id: studentId, name: studentName });
  const minutes = Math.floor((useServerTime(WAITING_TICK_MS) - hand.raisedAt) / MINUTE_MS);

  const answerHand = useAction(async () => {
    if (microphone.canMute) {
      await room.connection.mute(studentId);
    }
    await callFunction('answerHand', { sessionId, studentId });
  });
  const answerProps = {
    icon: Check,
    accessibilityLabel: `${t('classes.host.answered')}: ${studentName}`,
    onPress: answerHand.run,
  };
  const avatar = <Avatar name={studentName} />;
  const statusColor = microphone.isSpeaking ? 'success' : 'textSecondary';
  const statusText =
    microphone.statusText ??
    (minutes < 1 ? t('common.time.justNow') : t('classes.host.waiting', { minutes }));

  if (!isFirst) {
    return (
      <ListRow
        leading={avatar}
        title={studentName}
        subtitle={statusText}
        subtitleColor={statusColor}
        action={
          <Row>
            <IconButton {...microphone.buttonProps} />
            <IconButton {...answerProps} isDisabled={answerHand.isPending} />
          </Row>
        }
      />
    );
  }
  return (
    <Card variant="outlined">
      <Row gap="md">
        {avatar}
        <Column gap="none" fill>
          <Text variant="label" numberOfLines={2}>
            {studentName}
          </Text>
          <Text variant="caption" color={statusColor}>
            {statusText}
          </Text>
        </Column>
        <Badge tone="accent" label={t('classes.host.next')} />
      </Row>
      <Row>
        <Button {...microphone.buttonProps} fill isCompact label={microphone.label} />
        <Button
          {...answerProps}
          fill
          isCompact
          variant="secondary"
          label={t('classes.host.answered')}
          isLoading={answerHand.isPending}
        />
      </Row>
    </Card>
  );
}

interface ParticipantRowProps {
  participant: RoomParticipant;
  room: JoinedRoom;
}

export function ParticipantRow({ participant, room }: ParticipantRowProps): ReactNode {
  const { statusText, isSpeaking, buttonProps } = useMicrophoneControl(room, participant);
  return (
    <ListRow
      leading={<Avatar name={participant.name} />}
      title={participant.name}
      subtitle={statusText}
      subtitleColor={isSpeaking ? 'success' : undefined}
      action={<IconButton {...buttonProps} />}
    />
  );
}
