import {
  calculateAttendance,
  calculateRequiredMinutes,
  listIntervals,
  SECOND_MS,
  type Attendance,
  type ClassSession,
  type HandRaise,
} from '@lamplight/domain';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconCircle, ProgressBar, Row, Text } from '../../../components';
import { useServerTime } from '../../../hooks/useServerTime';

const PROGRESS_TICK_MS = 10 * SECOND_MS;

const QUESTION_APPEARANCES = {
  lowered: { icon: Hand, tone: 'neutral', variant: 'plain' },
  raised: { icon: Hand, tone: 'primary', variant: 'outlined' },
  speaking: { icon: Mic, tone: 'primary', variant: 'outlined' },
  answered: { icon: Check, tone: 'success', variant: 'plain' },
} as const;

export function QuestionCard({ state }: { state: HandRaise['state'] | 'speaking' }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, variant } = QUESTION_APPEARANCES[state];
  return (
    <Card variant={variant}>
      <Row gap="md" aria-live="polite">
        <IconCircle icon={icon} tone={tone} />
        <Column gap="none" fill>
          <Text variant="subheading">{t(`classes.hand.${state}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`classes.hand.${state}.hint`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

interface AttendanceProgressProps {
  session: ClassSession;
  attendance: Attendance;
}

export function AttendanceProgress({ session, attendance }: AttendanceProgressProps): ReactNode {
  const { t } = useTranslation();
  const currentTime = useServerTime(PROGRESS_TICK_MS);
  const { minutes } = calculateAttendance({
    intervals: listIntervals(attendance, currentTime),
    startedAt: session.startedAt ?? session.startAt,
    endedAt: currentTime,
    durationMin: session.durationMin,
  });
  const requiredMinutes = calculateRequiredMinutes(session.durationMin);
  const isAttended = minutes >= requiredMinutes;
  const label = t('classes.attendance.yours');

  return (
    <Card gap="sm">
      <Row gap="none" justify="space-between" wrap>
        <Text variant="bodySmall">{label}</Text>
        <Text variant="label" color={isAttended ? 'success' : 'text'}>
          {t(`classes.live.${isAttended ? 'attended' : 'progress'}`, { minutes, requiredMinutes })}
        </Text>
      </Row>
      <ProgressBar
        fraction={minutes / requiredMinutes}
        color={isAttended ? 'success' : 'primary'}
        accessibilityLabel={label}
      />
    </Card>
  );
}
