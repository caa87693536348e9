import {
  formatScore,
  rateDiscrimination,
  SECOND_MS,
  type QuestionFigures,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, Row, StatRow, Text } from '../../components';
import { formatPercentage } from '../../i18n/formatFigures';

const TONE_BY_RATING = {
  good: 'success',
  fair: 'info',
  poor: 'accent',
  negative: 'error',
} as const;

function Discrimination({ index }: { index: number }): ReactNode {
  const { t } = useTranslation();
  const rating = rateDiscrimination(index);
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="label">
          {t('reports.discrimination.title', { index: formatScore(index) })}
        </Text>
        <Badge tone={TONE_BY_RATING[rating]} label={t(`reports.discrimination.${rating}.label`)} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(`reports.discrimination.${rating}.message`)}
      </Text>
    </Column>
  );
}

export function QuestionFiguresCard({ figures }: { figures: QuestionFigures }): ReactNode {
  const { t } = useTranslation();
  const { correctPercentage, skippedPercentage, averageTimeMs, discriminationIndex } = figures;
  const seconds = Math.round(averageTimeMs / SECOND_MS);
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('reports.question.correct'), value: formatPercentage(correctPercentage) },
          { label: t('reports.question.skipped'), value: formatPercentage(skippedPercentage) },
          {
            label: t('reports.question.averageTime'),
            value: t('reports.question.seconds', { seconds }),
          },
        ]}
      />
      {discriminationIndex !== null && (
        <>
          <Divider />
          <Discrimination index={discriminationIndex} />
        </>
      )}
    </Card>
  );
}
