import { formatScore, type Attempt, type Test } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListRow, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';

export function UpcomingTestRow({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const opening = t('tests.list.opens', { time: formatInlineDateTime(test.opensAt) });
  return (
    <ListRow
      title={test.title}
      subtitle={`${opening} · ${t('common.time.minutes', { minutes: test.durationMin })}`}
      trailing={<Badge tone="info" label={t('tests.list.upcoming')} />}
      onPress={() => navigate('TestInstructions', { testId: test.id })}
    />
  );
}

export function MissedTestRow({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { navigate } = useMainNavigation();
  return (
    <ListRow
      title={test.title}
      subtitle={`${formatDate(test.closesAt)} · ${t('tests.list.missed')}`}
      onPress={() => navigate('Result', { testId: test.id })}
      action={
        test.rankedAt !== null && (
          <Button
            variant="secondary"
            isCompact
            label={t('tests.practice.action')}
            accessibilityLabel={`${t('tests.practice.action')}: ${test.title}`}
            onPress={() => navigate('Practice', { testIds: [test.id] })}
          />
        )
      }
    />
  );
}

interface DoneTestRowProps {
  attempt: Attempt;
  closesAt: number;
}

export function DoneTestRow({ attempt, closesAt }: DoneTestRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInlineDateTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const { testId, testTitle, rank, attemptCount } = attempt;
  const score = formatScore(attempt.score ?? 0);
  const totalMarks = formatScore(attempt.totalMarks);
  const subtitle =
    rank === null
      ? t('tests.list.rankPending', { time: formatInlineDateTime(closesAt) })
      : `${formatDate(closesAt)} · ${t('tests.result.rankLabel', { rank, attemptCount })}`;
  const scoreLabel = t('tests.result.scoreLabel', { score, totalMarks });

  return (
    <ListRow
      title={testTitle}
      subtitle={subtitle}
      accessibilityLabel={`${testTitle}, ${scoreLabel}, ${subtitle}`}
      trailing={
        <Text variant="heading">
          {score}
          <Text variant="caption" weight="semibold" color="textSecondary">
            /{totalMarks}
          </Text>
        </Text>
      }
      onPress={() => navigate('Result', { testId })}
    />
  );
}
