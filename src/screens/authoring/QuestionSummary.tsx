import type { DraftQuestion } from '@lamplight/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel, Text } from '../../components';
import { getOptionLetter } from '../../components/questions';
import { useProblemText, type ProblemCode } from './useProblemText';

interface QuestionSummaryProps {
  question: DraftQuestion;
  problemCode: ProblemCode | undefined;
  /** Shows the whole text in place of two lines. */
  isExpanded?: boolean;
}

/** A question's text, with its key or its first problem. */
export function QuestionSummary({
  question,
  problemCode,
  isExpanded,
}: QuestionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const getProblemText = useProblemText();
  const keyIndex = question.correctIndex ?? 0;
  return (
    <>
      <Text
        variant="bodySmall"
        weight="medium"
        color={question.text ? 'text' : 'textSecondary'}
        numberOfLines={isExpanded ? undefined : 2}
      >
        {question.text || t('authoring.question.blank')}
      </Text>
      {problemCode ? (
        <IconLabel icon={CircleAlert} color="error" label={getProblemText(problemCode)} />
      ) : (
        <IconLabel
          icon={CircleCheck}
          color="success"
          label={`${getOptionLetter(keyIndex)}. ${question.options[keyIndex]}`}
        />
      )}
    </>
  );
}
