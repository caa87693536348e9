import {
  calculateTotalMarks,
  formatMarks,
  formatScore,
  getDraftDuration,
  toPublishedQuestion,
  type DraftContent,
} from '@lamplight/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup, StatRow, Text } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useBatches } from '../../../hooks/useBatches';
import { useFormatters } from '../../../hooks/useFormatters';

interface PublishSummaryProps {
  content: DraftContent;
  currentTime: number;
}

export function PublishSummary({ content, currentTime }: PublishSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { title, batchId, opensAt, closesAt, negativeMark, questions, sections } = content;
  const batch = getLoadedData(useBatches(batchId ? [batchId] : []))?.[0];
  const penaltyText = negativeMark
    ? t('authoring.penalty', { marks: formatMarks(negativeMark) })
    : t('authoring.noPenalty');

  return (
    <>
      <Card variant="feature">
        <Text variant="heading" color="onFeature" align="center">
          {title}
        </Text>
        <StatRow
          isOnFeature
          stats={[
            { label: t('authoring.editor.questions'), value: String(questions.length) },
            {
              label: t('authoring.sections.minutesColumn'),
              value: String(getDraftDuration(content)),
            },
            {
              label: t('authoring.question.marks'),
              value: formatScore(calculateTotalMarks(questions.map(toPublishedQuestion))),
            },
          ]}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon={Users}
          tone="info"
          title={batch?.name ?? t('common.batch')}
          subtitle={batch && t('authoring.publish.notified', { count: batch.studentCount })}
        />
        <ListRow
          icon={CalendarClock}
          title={
            opensAt === null || opensAt <= currentTime
              ? t('authoring.publish.opensNow')
              : t('authoring.opensAt', { time: formatInlineDateTime(opensAt) })
          }
          subtitle={t('authoring.closesAt', { time: formatInlineDateTime(closesAt) })}
        />
        <ListRow
          icon={ListChecks}
          tone="flagged"
          title={
            sections.length > 0
              ? `${penaltyText} · ${t('authoring.sections.count', { count: sections.length })}`
              : penaltyText
          }
          subtitle={t(`authoring.reviewPolicies.${content.reviewPolicy}.summary`)}
        />
      </RowGroup>
    </>
  );
}
