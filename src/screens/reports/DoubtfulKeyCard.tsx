import { hasDoubtfulKey, type DoubtfulQuestion, type QuestionReport } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, Notice, Row, Text } from '../../components';
import { formatOptionLetters, getOptionLetter } from '../../components/questions';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { LabelledBar } from './LabelledBar';

export function DoubtfulKeyBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="error" icon={TriangleAlert} label={t('reports.doubtful.badge')} />;
}

function describeDoubt(t: TFunction, { figures, correctIndexes }: DoubtfulQuestion): string {
  return t('reports.doubtful.message', {
    chosen: getOptionLetter(figures.suggestedIndex),
    key: formatOptionLetters(correctIndexes),
  });
}

/** Renders nothing for a question whose key is not in doubt. */
export function DoubtfulKeyNotice({ question }: { question: QuestionReport }): ReactNode {
  const { t } = useTranslation();
  return (
    hasDoubtfulKey(question) && (
      <Notice tone="accent" icon={TriangleAlert} message={describeDoubt(t, question)} />
    )
  );
}

interface DoubtfulKeyCardProps {
  testId: string;
  question: DoubtfulQuestion;
}

export function DoubtfulKeyCard({ testId, question }: DoubtfulKeyCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { suggestedIndex, upperOptionPercentages } = question.figures;

  return (
    <Card>
      <Row justify="space-between">
        <DoubtfulKeyBadge />
        <Text variant="caption" color="textSecondary">
          {t('tests.question.number', { questionNumber: question.number })}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="label">{describeDoubt(t, question)}</Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {question.text}
        </Text>
      </Column>
      {question.correctIndexes.map(index => (
        <LabelledBar
          key={index}
          label={t('reports.doubtful.keyOption', { letter: getOptionLetter(index) })}
          percentage={upperOptionPercentages[index] ?? 0}
          color="success"
        />
      ))}
      <LabelledBar
        label={getOptionLetter(suggestedIndex)}
        percentage={upperOptionPercentages[suggestedIndex] ?? 0}
        color="selected"
      />
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('reports.doubtful.action')}
        onPress={() => navigation.navigate('Regrade', { testId, questionId: question.id })}
      />
    </Card>
  );
}
