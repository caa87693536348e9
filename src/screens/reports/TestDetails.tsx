import { formatMarks, formatScore, MINUTE_MS, type Test } from '@lamplight/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

export function TestDetails({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatInlineDateTime, formatDuration } = useFormatters();
  return (
    <>
      <SectionHeader title={t('reports.details.title')} />
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          tone="info"
          title={formatDateTime(test.opensAt)}
          subtitle={t('reports.details.until', { time: formatInlineDateTime(test.closesAt) })}
        />
        <ListRow
          icon={Timer}
          tone="flagged"
          title={formatDuration(test.durationMin * MINUTE_MS)}
          subtitle={
            test.sections.length === 0
              ? t('reports.details.noSections')
              : t('reports.details.sections', { count: test.sections.length })
          }
        />
        <ListRow
          icon={ListChecks}
          tone="success"
          title={t('reports.details.questions', {
            count: test.questionCount,
            marks: formatScore(test.totalMarks),
          })}
          subtitle={
            test.negativeMark === 0
              ? t('reports.details.noPenalty')
              : t('reports.details.penalty', { marks: formatMarks(test.negativeMark) })
          }
        />
        <ListRow
          icon={Eye}
          title={t(`reports.details.reviewPolicies.${test.reviewPolicy}`)}
          subtitle={t('reports.details.author', { name: test.authorName })}
        />
      </RowGroup>
    </>
  );
}
