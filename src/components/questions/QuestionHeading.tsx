import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../Layout';
import { Text } from '../Text';

interface QuestionHeadingProps {
  /** One-based. */
  questionNumber: number;
  questionCount?: number;
  /** Badges. */
  children?: ReactNode;
}

export function QuestionHeading({
  questionNumber,
  questionCount,
  children,
}: QuestionHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" wrap>
      <Text variant="subheading" role="heading">
        {t('tests.question.number', { questionNumber })}
        {questionCount !== undefined && (
          <Text color="textSecondary"> {t('tests.question.ofCount', { questionCount })}</Text>
        )}
      </Text>
      <Row style={styles.badges}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
