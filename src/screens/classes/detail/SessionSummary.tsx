import { calculateRequiredMinutes, DAY_MS, MINUTE_MS, type ClassSession } from '@lamplight/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Notice, Row, Text } from '../../../components';
import { useServerTime } from '../../../hooks/useServerTime';
import { useProfile } from '../../../hooks/useUserScope';
import { CountdownBadge, LiveBadge, ParticipantCount } from '../SessionBadges';

const STATUS_TONES = {
  scheduled: 'primary',
  ended: 'neutral',
  recorded: 'success',
  cancelled: 'error',
} as const;

function StatusBadge({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const { status, startAt } = session;
  const isWithinDay = startAt - useServerTime(MINUTE_MS) < DAY_MS;
  if (status === 'live') {
    return <LiveBadge />;
  }
  if (status === 'scheduled' && isWithinDay) {
    return <CountdownBadge startAt={startAt} tone="primary" />;
  }
  return <Badge tone={STATUS_TONES[status]} label={t(`classes.status.${status}`)} />;
}

export function SessionSummary({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="feature">
      <Row wrap>
        <StatusBadge session={session} />
        {session.isSpecial && <Badge tone="flagged" label={t('classes.special')} />}
        {session.status === 'live' && (
          <ParticipantCount session={session} color="onFeatureSecondary" />
        )}
      </Row>
      <Text variant="title" color="onFeature" role="heading">
        {session.title}
      </Text>
    </Card>
  );
}

/** Says what happens next in the class's state. */
export function SessionNotice({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const isStudent = useProfile().role === 'student';
  const minutes = calculateRequiredMinutes(session.durationMin);

  switch (session.status) {
    case 'scheduled':
      return isStudent ? (
        <Notice message={t('classes.detail.studentHint', { minutes })} />
      ) : (
        <Notice message={t('classes.detail.teacherHint')} />
      );
    case 'live':
      return isStudent && <Notice message={t('classes.detail.liveHint', { minutes })} />;
    case 'ended':
      return (
        <Notice
          tone="accent"
          icon={Hourglass}
          title={t('classes.recording.pending')}
          message={t(`classes.recording.${isStudent ? 'pendingStudent' : 'pendingTeacher'}`)}
        />
      );
    case 'cancelled':
      return (
        <Notice
          tone="neutral"
          icon={CalendarX}
          title={t(`classes.detail.cancelled.${session.cancellationCause ?? 'teacher'}`)}
          message={t('classes.detail.cancelledHint')}
        />
      );
    case 'recorded':
      return null;
  }
}
