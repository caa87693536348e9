import type { QuestionKey, Test } from '@lamplight/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Icon, Notice, Row, Sheet, StatRow, Text } from '../../components';
import { formatOptionLetters } from '../../components/questions';
import { formatOptionalScore } from './format';
import type { ProposedRegrade } from './useRegradeForm';

interface RegradePreviewSheetProps {
  proposal: ProposedRegrade;
  test: Test;
  isVisible: boolean;
  isSaving: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function RegradePreviewSheet({
  test,
  proposal: { previousKey, key, preview },
  isVisible,
  isSaving,
  onConfirm,
  onClose,
}: RegradePreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOpen = test.status === 'published';

  function describeKey({ isBonus, correctIndexes }: QuestionKey): string {
    return isBonus ? t('reports.question.bonus') : formatOptionLetters(correctIndexes);
  }

  const stats = [
    { label: t('reports.preview.increased'), value: `${preview.increasedScoreCount}` },
    { label: t('reports.preview.decreased'), value: `${preview.decreasedScoreCount}` },
    ...(isOpen
      ? []
      : [{ label: t('reports.preview.ranks'), value: `${preview.changedRankCount}` }]),
  ];

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('reports.preview.title')}
      footer={
        <>
          <Button variant="secondary" fill label={t('common.cancel')} onPress={onClose} />
          <Button
            fill
            label={t('reports.preview.confirm')}
            isLoading={isSaving}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Card variant="feature">
        <StatRow isOnFeature stats={stats} />
      </Card>
      <Card>
        <ChangeRow
          label={t('reports.preview.key')}
          previousValue={describeKey(previousKey)}
          value={describeKey(key)}
        />
        <Divider />
        <ChangeRow
          label={t('reports.preview.average', { count: preview.attemptCount })}
          previousValue={formatOptionalScore(preview.previousAverageScore)}
          value={formatOptionalScore(preview.averageScore)}
        />
      </Card>
      <Notice message={t(`reports.preview.effects.${isOpen ? test.reviewPolicy : 'closed'}`)} />
    </Sheet>
  );
}

function ChangeRow(props: { label: string; previousValue: string; value: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="group" aria-label={t('reports.preview.change', props)}>
      <Text variant="bodySmall" fill>
        {props.label}
      </Text>
      <Text variant="label" color="textSecondary">
        {props.previousValue}
      </Text>
      <Icon icon={ArrowRight} size={16} color="textSecondary" />
      <Text variant="label">{props.value}</Text>
    </Row>
  );
}
