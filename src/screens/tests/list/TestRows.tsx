import { formatScore, type Attempt, type Test } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListRow, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useBatchLabel } from './useBatchLabel';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(line => line !== null).join('\n');
}

export function UpcomingTestRow({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const batchLabel = useBatchLabel(test);
  const opening = t('tests.list.opens', { time: formatInlineDateTime(test.opensAt) });
  const duration = t('common.time.minutes', { minutes: test.durationMin });
  return (
    <ListRow
      title={test.title}
      subtitle={joinLines(batchLabel, `${opening} · ${duration}`)}
      trailing={<Badge tone="info" label={t('tests.list.upcoming')} />}
      onPress={() => navigate('TestInstructions', { testId: test.id })}
    />
  );
}

interface UntakenTestRowProps {
  test: Test;
  reason: 'missed' | 'beforeEnrolment';
}

export function UntakenTestRow({ test, reason }: UntakenTestRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { navigate } = useMainNavigation();
  const batchLabel = useBatchLabel(test);
  return (
    <ListRow
      title={test.title}
      subtitle={joinLines(
        batchLabel,
        `${formatDate(test.closesAt)} · ${t(`tests.list.${reason}`)}`,
      )}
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
  /** Undefined after the student has left the batch. */
  test?: Test;
}

export function DoneTestRow({ attempt, test }: DoneTestRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInlineDateTime } = useFormatters();
  const { navigate } = useMainNavigation();
  const batchLabel = useBatchLabel(test);
  const { closesAt } = test ?? attempt;
  const { testId, testTitle, rank, attemptCount } = attempt;
  const score = formatScore(attempt.score ?? 0);
  const totalMarks = formatScore(attempt.totalMarks);
  const details =
    rank === null
      ? t('tests.list.rankPending', { time: formatInlineDateTime(closesAt) })
      : `${formatDate(closesAt)} · ${t('tests.result.rankLabel', { rank, attemptCount })}`;
  const subtitle = joinLines(batchLabel, details);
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
