import {
  MAX_EXPLANATION_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_COUNT,
  MAX_QUESTION_MARKS,
  MAX_QUESTION_TEXT_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_TEST_DURATION_MIN,
  type DraftProblem,
  type EntryErrorCode,
  type PaperErrorCode,
} from '@lamplight/domain';
import { useTranslation } from 'react-i18next';

export type ProblemCode = DraftProblem['code'] | EntryErrorCode | PaperErrorCode | 'image_pending';

const LIMIT_BY_CODE: Partial<Record<ProblemCode, number>> = {
  text_too_long: MAX_QUESTION_TEXT_LENGTH,
  option_too_long: MAX_OPTION_LENGTH,
  explanation_too_long: MAX_EXPLANATION_LENGTH,
  subject_too_long: MAX_SUBJECT_LENGTH,
  too_many_options: MAX_OPTION_COUNT,
  marks_invalid: MAX_QUESTION_MARKS,
  duration_invalid: MAX_TEST_DURATION_MIN,
  too_many_questions: MAX_QUESTION_COUNT,
};

export function useProblemText(): (code: ProblemCode) => string {
  const { t } = useTranslation();
  return code => t(`authoring.problems.${code}`, { limit: LIMIT_BY_CODE[code] });
}

/** Returns a function that gives the text of the first of a field's codes that is in `problemCodes`. */
export function useFieldErrors<Code extends ProblemCode>(
  problemCodes: readonly Code[],
): (...fieldCodes: Code[]) => string | undefined {
  const getProblemText = useProblemText();
  return (...fieldCodes) => {
    const code = fieldCodes.find(fieldCode => problemCodes.includes(fieldCode));
    return code && getProblemText(code);
  };
}
