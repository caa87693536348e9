import { hasOverlap, type SessionClash } from '@lamplight/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, Notice, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

const COLLAPSED_DATE_COUNT = 9;
const MAX_LISTED_CLASH_COUNT = 3;

export function ClashNotice({ clashes }: { clashes: SessionClash[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lines = clashes
    .slice(0, MAX_LISTED_CLASH_COUNT)
    .map(({ startAt, title, batchName }) => `${formatDateTime(startAt)}: ${title} (${batchName})`);
  return (
    clashes.length > 0 && (
      <Notice
        tone="accent"
        icon={TriangleAlert}
        title={t('classes.schedule.clash', { count: clashes.length })}
        message={lines.join('\n')}
      />
    )
  );
}

interface DatesPreviewProps {
  startTimes: number[];
  durationMin: number;
  clashes: SessionClash[];
}

export function DatesPreview({ startTimes, durationMin, clashes }: DatesPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPattern } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTimes = isExpanded ? startTimes : startTimes.slice(0, COLLAPSED_DATE_COUNT);
  const count = startTimes.length;

  return (
    <Card>
      <Column gap="none">
        <Text variant="subheading">{t('classes.schedule.classCount', { count })}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(Math.min(...startTimes))} – {formatDate(Math.max(...startTimes))}
        </Text>
      </Column>
      <Row wrap>
        {shownTimes.map(startAt => {
          const hasClash = clashes.some(clash => hasOverlap(clash, { startAt, durationMin }));
          return (
            <Badge
              key={startAt}
              label={formatPattern(startAt, 'EEE d MMM')}
              tone={hasClash ? 'accent' : 'neutral'}
              icon={hasClash ? TriangleAlert : undefined}
            />
          );
        })}
      </Row>
      {shownTimes.length < count && (
        <Button
          variant="text"
          label={t('classes.schedule.showAllDates')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
