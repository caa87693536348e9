import { calculateAccuracy, formatScore, type Attempt, type Score } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Row, StatRow, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { formatPercentage, formatPercentile, NO_VALUE } from '../../../i18n/formatFigures';
import { RankChangeBadges } from '../../performance/RankChangeBadges';
import { ScoreRing } from '../common/ScoreRing';

function PendingRank({ closesAt }: { closesAt: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isClosed = useServerTimeAt([closesAt]) >= closesAt;
  return (
    <>
      <Text variant="subheading" color="onFeature">
        {isClosed ? t('tests.result.rankSoon') : formatDateTime(closesAt)}
      </Text>
      <Text variant="caption" color="onFeatureSecondary">
        {t('tests.result.rankPending')}
      </Text>
    </>
  );
}

function Rank({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { rank, attemptCount } = attempt;
  return (
    <>
      <Row
        align="baseline"
        wrap
        accessible
        role="group"
        aria-label={t('tests.result.rankLabel', { rank, attemptCount })}
      >
        <Text variant="display" color="onFeature">
          {rank}
        </Text>
        <Text variant="bodySmall" color="onFeatureSecondary">
          {t('tests.result.outOf', { total: attemptCount })}
        </Text>
      </Row>
      <RankChangeBadges attempt={attempt} />
    </>
  );
}

interface ScoreCardProps {
  attempt: Attempt;
  counts: Pick<Score, 'correctCount' | 'wrongCount'>;
  closesAt: number;
}

export function ScoreCard({ attempt, counts, closesAt }: ScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const { percentile, averageScore } = attempt;
  const score = formatScore(attempt.score ?? 0);
  const totalMarks = formatScore(attempt.totalMarks);

  return (
    <Card variant="feature" gap="lg">
      <Row gap="lg">
        <ScoreRing
          fraction={(attempt.score ?? 0) / attempt.totalMarks}
          value={score}
          caption={t('tests.result.outOf', { total: totalMarks })}
          accessibilityLabel={t('tests.result.scoreLabel', { score, totalMarks })}
        />
        <Column gap="xs" fill>
          <Text variant="bodySmall" color="onFeatureSecondary">
            {t(attempt.rank === null ? 'tests.result.rankComes' : 'tests.result.rank')}
          </Text>
          {attempt.rank === null ? <PendingRank closesAt={closesAt} /> : <Rank attempt={attempt} />}
        </Column>
      </Row>
      <Divider color="featureFill" />
      <StatRow
        isOnFeature
        stats={[
          {
            label: t('tests.result.accuracy'),
            value: formatPercentage(calculateAccuracy(counts)),
          },
          {
            label: t('tests.result.percentile'),
            value: formatPercentile(percentile),
          },
          {
            label: t('tests.result.average'),
            value: averageScore === null ? NO_VALUE : formatScore(averageScore),
          },
        ]}
      />
    </Card>
  );
}
