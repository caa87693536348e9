import {
  calculateDeadline,
  getTestAvailability,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Attempt,
  type Test,
} from '@lamplight/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import type { Action } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useAppScope';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatClock } from '../common/formatClock';
import { formatShortDuration } from '../common/formatShortDuration';

interface StartProps {
  test: Test;
  attempt: Attempt | null;
}

interface StartCondition {
  status: 'open' | 'late' | 'upcoming' | 'closed' | 'otherDevice' | 'finalized';
  /** The time that an attempt started now would have, in whole minutes above one minute. */
  availableMs: number;
  opensInMs: number;
}

function useStartCondition({ test, attempt }: StartProps): StartCondition {
  const serverTime = useServerTime(SECOND_MS);
  const exactMs = calculateDeadline({ ...test, startedAt: serverTime }) - serverTime;
  const availableMs = exactMs < MINUTE_MS ? exactMs : exactMs - (exactMs % MINUTE_MS);
  const times = { availableMs, opensInMs: test.opensAt - serverTime };

  if (attempt !== null) {
    return { status: attempt.status === 'in_progress' ? 'otherDevice' : 'finalized', ...times };
  }
  const availability = getTestAvailability(test, serverTime);
  const isLate = availability === 'open' && exactMs < test.durationMin * MINUTE_MS;
  return { status: isLate ? 'late' : availability, ...times };
}

/** Says why the test cannot start as usual. Renders nothing when it can. */
export function StartNotice({ test, attempt }: StartProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatInlineDateTime } = useFormatters();
  const { status, availableMs } = useStartCondition({ test, attempt });

  switch (status) {
    case 'open':
      return null;
    case 'late':
      return (
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('tests.instructions.lateTitle', {
            duration: formatShortDuration(t, availableMs),
          })}
          message={t(
            test.sections.length > 1
              ? 'tests.instructions.lateWithSections'
              : 'tests.instructions.late',
            { time: formatTime(test.closesAt), minutes: test.durationMin },
          )}
        />
      );
    case 'upcoming':
      return (
        <Notice
          icon={CalendarClock}
          message={t('tests.instructions.upcoming', { time: formatInlineDateTime(test.opensAt) })}
        />
      );
    case 'otherDevice':
      return <Notice icon={MonitorSmartphone} message={t('tests.instructions.otherDevice')} />;
    case 'closed':
    case 'finalized':
      return <Notice message={t(`tests.instructions.${status}`)} />;
  }
}

export function StartButton({
  startAction,
  ...startProps
}: StartProps & { startAction: Action<void> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const { status, availableMs, opensInMs } = useStartCondition(startProps);

  if (status === 'closed' || status === 'finalized') {
    return (
      <Button
        fill
        label={t(status === 'closed' ? 'common.continue' : 'tests.instructions.seeResult')}
        onPress={() => navigation.replace('Result', { testId: startProps.test.id })}
      />
    );
  }
  const labels = {
    open: t('tests.instructions.start'),
    late: t('tests.instructions.startLate', { duration: formatShortDuration(t, availableMs) }),
    upcoming:
      opensInMs < HOUR_MS
        ? t('tests.instructions.opensIn', { time: formatClock(Math.ceil(opensInMs / SECOND_MS)) })
        : t('tests.instructions.notOpen'),
    otherDevice: t('tests.takeover.action'),
  };
  const canStart = isOnline && status !== 'upcoming';
  return (
    <Button
      fill
      icon={canStart ? Play : undefined}
      label={isOnline ? labels[status] : t('tests.instructions.connectToStart')}
      isDisabled={!canStart}
      isLoading={startAction.isPending}
      onPress={startAction.run}
    />
  );
}
