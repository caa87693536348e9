import type { QuestionKey } from '@lamplight/domain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { formatOptionLetters } from './optionLetters';

/** Renders nothing for a key that has no explanation and is no bonus. */
export function ExplanationCard({ questionKey }: { questionKey: QuestionKey }): ReactNode {
  const { t } = useTranslation();
  const { correctIndexes, isBonus, explanation } = questionKey;
  if (explanation === '' && !isBonus) {
    return null;
  }
  return (
    <Card variant="tinted" gap="xs">
      <Row>
        <Icon icon={Lightbulb} size={18} />
        <Text variant="label" fill>
          {isBonus
            ? t('tests.question.bonusTitle')
            : t('tests.question.why', { letters: formatOptionLetters(correctIndexes) })}
        </Text>
      </Row>
      {explanation !== '' && <Text variant="bodySmall">{explanation}</Text>}
    </Card>
  );
}
