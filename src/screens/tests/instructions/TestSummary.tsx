import { formatScore, getIndiaDayStart, type Test } from '@lamplight/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, IconLabel, StatRow, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export function TestSummary({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatInlineDateTime, formatTime } = useFormatters();
  const isSameDay = getIndiaDayStart(test.opensAt) === getIndiaDayStart(test.closesAt);
  return (
    <Card variant="feature">
      <Column gap="xs">
        <Text variant="heading" color="onFeature">
          {test.title}
        </Text>
        <Text variant="bodySmall" color="onFeatureSecondary">
          {test.authorName} · {test.batchName}
        </Text>
        <IconLabel
          icon={CalendarClock}
          color="onFeatureSecondary"
          label={t('tests.instructions.window', {
            opensAt: formatDateTime(test.opensAt),
            closesAt: isSameDay ? formatTime(test.closesAt) : formatInlineDateTime(test.closesAt),
          })}
        />
      </Column>
      <Divider color="featureFill" />
      <StatRow
        isOnFeature
        stats={[
          { label: t('tests.instructions.questions'), value: String(test.questionCount) },
          {
            label: t('tests.instructions.duration'),
            value: t('common.time.minutes', { minutes: test.durationMin }),
          },
          { label: t('tests.instructions.marks'), value: formatScore(test.totalMarks) },
        ]}
      />
    </Card>
  );
}
