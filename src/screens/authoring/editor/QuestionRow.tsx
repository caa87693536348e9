import { formatMarks, listQuestionProblems, type DraftQuestion } from '@lamplight/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Circle, Column, IconButton, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { QuestionSummary } from '../QuestionSummary';

interface QuestionRowProps {
  question: DraftQuestion;
  number: number;
  /** Set on the first question of a section. */
  sectionHeading: string | undefined;
  onOpen: (questionId: string) => void;
  onShowActions: (questionId: string) => void;
}

export const QuestionRow = memo(function QuestionRow({
  question,
  number,
  sectionHeading,
  onOpen,
  onShowActions,
}: QuestionRowProps): ReactNode {
  const { t } = useTranslation();
  const [problemCode] = listQuestionProblems(question);
  const details = [
    question.subject.trim(),
    question.marks !== null &&
      t('authoring.marks', { count: question.marks, marks: formatMarks(question.marks) }),
    question.imageUrl && t('authoring.image.attached'),
  ];

  return (
    <Column gap="sm">
      {sectionHeading !== undefined && (
        <Text variant="label" color="textSecondary" role="heading">
          {sectionHeading}
        </Text>
      )}
      <Card gap="none" style={styles.card}>
        <Touchable
          accessibilityLabel={`${t('tests.question.number', { questionNumber: number })}: ${question.text}`}
          onPress={() => onOpen(question.id)}
          style={styles.content}
        >
          <Circle size={34} color={problemCode ? 'errorTint' : 'fill'}>
            <Text
              variant="caption"
              weight="semibold"
              color={problemCode ? 'error' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {number}
            </Text>
          </Circle>
          <Column gap="xs" fill>
            <QuestionSummary question={question} problemCode={problemCode} />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          shape="plain"
          tone="neutral"
          accessibilityLabel={t('authoring.editor.questionActions', { number })}
          onPress={() => onShowActions(question.id)}
        />
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
});
