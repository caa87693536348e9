import { MINUTE_MS, SECOND_MS, type ClassSession } from '@lamplight/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconLabel } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import type { ColorName, Tone } from '../../theme';

const COUNTDOWN_TICK_MS = 15 * SECOND_MS;
const LATE_THRESHOLD_MS = 5 * MINUTE_MS;

export function LiveBadge({ suffix }: { suffix?: string }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="alert" label={['●', t('classes.status.live'), suffix].join(' ').trim()} />;
}

export function CountdownBadge({ startAt, tone }: { startAt: number; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingMs = startAt - useServerTime(COUNTDOWN_TICK_MS);

  function getLabel(): string {
    if (remainingMs >= MINUTE_MS) {
      return t('classes.startsIn', { duration: formatDuration(remainingMs) });
    }
    return t(remainingMs > -LATE_THRESHOLD_MS ? 'classes.startingNow' : 'classes.runningLate');
  }
  return <Badge tone={tone} label={getLabel()} />;
}

interface ParticipantCountProps {
  session: ClassSession;
  color?: ColorName;
}

export function ParticipantCount({ session, color }: ParticipantCountProps): ReactNode {
  const { t } = useTranslation();
  const label = t('classes.attending', { count: session.participantCount });
  return <IconLabel icon={Users} color={color} label={label} />;
}
