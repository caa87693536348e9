import { formatScore, hasDoubtfulKey, type QuestionReport } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ProgressBar, Row, Text } from '../../components';
import { formatPercentage } from '../../i18n/formatFigures';
import { formatOptionLetters } from '../../components/questions';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { DoubtfulKeyBadge } from './DoubtfulKeyCard';
import { getPercentageColor } from './format';

/** The question's most important state, or else its subject. */
export function QuestionBadge({ question }: { question: QuestionReport }): ReactNode {
  const { t } = useTranslation();
  if (hasDoubtfulKey(question)) {
    return <DoubtfulKeyBadge />;
  }
  if (question.isBonus) {
    return <Badge tone="info" label={t('reports.question.bonus')} />;
  }
  if (question.isRegraded) {
    return <Badge tone="info" label={t('reports.question.regraded')} />;
  }
  return question.subject !== null && <Badge label={question.subject} />;
}

interface QuestionCardProps {
  testId: string;
  question: QuestionReport;
}

export function QuestionCard({ testId, question }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { id: questionId, number, text, correctIndexes, figures } = question;
  const title = t('tests.question.number', { questionNumber: number });
  const keyText = t('reports.question.key', { letters: formatOptionLetters(correctIndexes) });
  const correctText =
    figures &&
    t('reports.question.correctShare', { percentage: formatPercentage(figures.correctPercentage) });
  const discriminationIndex = figures?.discriminationIndex ?? null;

  return (
    <Card
      gap="sm"
      accessibilityLabel={[
        title,
        hasDoubtfulKey(question) && t('reports.doubtful.badge'),
        correctText,
        text,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('QuestionReport', { testId, questionId })}
    >
      <Row justify="space-between">
        <Text variant="label">{title}</Text>
        <QuestionBadge question={question} />
      </Row>
      <Text variant="bodySmall" numberOfLines={2}>
        {text}
      </Text>
      {figures && (
        <ProgressBar
          fraction={figures.correctPercentage / 100}
          color={getPercentageColor(figures.correctPercentage)}
          accessibilityLabel={t('reports.question.correct')}
        />
      )}
      <Row justify="space-between" wrap>
        <Text variant="caption" weight="semibold">
          {correctText ? `${correctText} · ${keyText}` : keyText}
        </Text>
        {discriminationIndex !== null && (
          <Text variant="caption" color="textSecondary">
            {t('reports.discrimination.short', { index: formatScore(discriminationIndex) })}
          </Text>
        )}
      </Row>
    </Card>
  );
}
