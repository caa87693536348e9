import { getScheduledEnd, MINUTE_MS, type ClassSession } from '@lamplight/domain';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatWeekdays } from '../weekdays';

export function SessionFacts({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDay, formatTime, formatDuration } = formatters;
  const { startAt, startedAt, endedAt, isoWeekdays, status } = session;
  const [startTime, endTime] =
    startedAt !== null && endedAt !== null
      ? [startedAt, endedAt]
      : [startAt, getScheduledEnd(session)];
  const duration = formatDuration(Math.max(endTime - startTime, MINUTE_MS));

  return (
    <RowGroup>
      <ListRow
        icon={Clock}
        title={formatDay(startTime)}
        subtitle={`${formatTime(startTime)} – ${formatTime(endTime)} · ${duration}`}
      />
      {isoWeekdays.length > 0 && status === 'scheduled' && (
        <ListRow
          icon={Repeat}
          tone="info"
          title={t('classes.detail.weekly')}
          subtitle={formatWeekdays(formatters, isoWeekdays)}
        />
      )}
      <ListRow
        leading={<Avatar name={session.teacherName} />}
        title={session.teacherName}
        subtitle={session.batchName}
      />
    </RowGroup>
  );
}
