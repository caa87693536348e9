import {
  DAY_MS,
  getIndiaDayStart,
  groupByKey,
  MINUTE_MS,
  type ClassSession,
} from '@lamplight/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, Text } from '../../../components';
import { mapLoadState } from '../../../hooks/loadState';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerTime } from '../../../hooks/useServerTime';
import { useSessions } from '../../../hooks/useSessions';
import { SessionListSkeleton } from '../skeletons';
import { TIME_COLUMN_WIDTH, UpcomingCard } from './UpcomingCard';
import { WeekStrip } from './WeekStrip';

type UpcomingRow = { id: string; dayStart: number } | { id: string; session: ClassSession };

function buildRows(sessions: ClassSession[]): UpcomingRow[] {
  const sessionsByDay = groupByKey(sessions, ({ startAt }) => getIndiaDayStart(startAt));
  return [...sessionsByDay].flatMap(([dayStart, daySessions]) => [
    { id: String(dayStart), dayStart },
    ...daySessions.map(session => ({ id: session.id, session })),
  ]);
}

/** Lists the classes from the selected day on. `onSchedule` is given for a teacher. */
export function UpcomingList({ onSchedule }: { onSchedule?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDate, formatPattern } = useFormatters();
  const todayStart = getIndiaDayStart(useServerTime(MINUTE_MS));
  const [pickedDayStart, setPickedDayStart] = useState(0);
  const selectedDayStart = Math.max(pickedDayStart, todayStart);
  const isTodaySelected = selectedDayStart === todayStart;
  // Today has no lower bound, so that a class that is late across midnight stays listed.
  const { state, ...paging } = useSessions({
    status: 'scheduled',
    fromTime: isTodaySelected ? undefined : selectedDayStart,
  });

  function renderRow(row: UpcomingRow) {
    if ('session' in row) {
      return <UpcomingCard session={row.session} />;
    }
    return (
      <Text variant="label" color="textSecondary" role="heading">
        {row.dayStart <= todayStart + DAY_MS
          ? formatDay(row.dayStart)
          : `${formatPattern(row.dayStart, 'EEEE')}, ${formatDate(row.dayStart)}`}
      </Text>
    );
  }

  return (
    <>
      <WeekStrip
        todayStart={todayStart}
        selectedDayStart={selectedDayStart}
        onSelect={setPickedDayStart}
      />
      <ItemList
        key={selectedDayStart}
        {...paging}
        state={mapLoadState(state, buildRows)}
        skeleton={<SessionListSkeleton leadingWidth={TIME_COLUMN_WIDTH} />}
        renderItem={renderRow}
        getItemType={row => ('session' in row ? 'session' : 'day')}
        empty={{
          icon: CalendarDays,
          title: isTodaySelected
            ? t('classes.upcoming.emptyTitle')
            : t('classes.upcoming.emptyFromDay', { date: formatDate(selectedDayStart) }),
          message: t(`classes.upcoming.${onSchedule ? 'emptyTeacher' : 'emptyStudent'}`),
          action: onSchedule && {
            label: t('classes.schedule.title'),
            icon: Plus,
            onPress: onSchedule,
          },
        }}
      />
    </>
  );
}
