import { DAY_MS, getIndiaDayStart, MINUTE_MS } from '@lamplight/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, StateView } from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useServerTime } from '../../hooks/useServerTime';
import { useProfile } from '../../hooks/useUserScope';
import { UpcomingCard } from './list/UpcomingCard';
import { SessionHero } from './SessionHero';
import { useNextSessions } from './useNextSessions';

const MAX_SESSION_COUNT = 4;

/** The teacher's own live or next class, then the rest of today's. */
export function TodayClasses(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { id: teacherId, batchIds } = useProfile();
  const tomorrowStart = getIndiaDayStart(useServerTime(MINUTE_MS)) + DAY_MS;
  const scheduleAction = {
    label: t('classes.schedule.submit'),
    onPress: () => navigate('ScheduleClass'),
  };

  return (
    <StateView
      isCompact
      state={useNextSessions(MAX_SESSION_COUNT, teacherId)}
      skeleton={<CardSkeleton />}
      empty={{
        icon: CalendarDays,
        title: t('classes.upcoming.emptyTitle'),
        message: t('classes.upcoming.emptyTeacher'),
        action: batchIds.length > 0 ? scheduleAction : undefined,
      }}
    >
      {sessions =>
        sessions.map((session, index) =>
          index === 0 || session.status === 'live' ? (
            <SessionHero key={session.id} session={session} />
          ) : (
            session.startAt < tomorrowStart && <UpcomingCard key={session.id} session={session} />
          ),
        )
      }
    </StateView>
  );
}
