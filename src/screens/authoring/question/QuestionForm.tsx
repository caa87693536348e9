import {
  listQuestionProblems,
  type DraftQuestion,
  type QuestionProblemCode,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { MarksField } from '../numberFields';
import { useFieldErrors } from '../useProblemText';
import { OptionFields } from './OptionFields';
import { SubjectField } from './SubjectField';

const OMISSION_CODES: QuestionProblemCode[] = ['text_missing', 'option_empty', 'key_missing'];

interface QuestionFormProps {
  question: DraftQuestion;
  subjects: string[];
  /** A question that is being written for the first time shows no error for its empty fields. */
  isNew?: boolean;
  imageField?: ReactNode;
  onChange: (changes: Partial<DraftQuestion>) => void;
}

export function QuestionForm({
  question,
  subjects,
  isNew = false,
  imageField,
  onChange,
}: QuestionFormProps): ReactNode {
  const { t } = useTranslation();
  const getError = useFieldErrors(
    listQuestionProblems(question).filter(code => !isNew || !OMISSION_CODES.includes(code)),
  );

  return (
    <>
      <TextField
        label={t('authoring.question.text')}
        multiline
        autoFocus={isNew}
        value={question.text}
        error={getError('text_missing', 'text_too_long')}
        onChangeText={text => onChange({ text })}
      />
      {imageField}
      <OptionFields
        question={question}
        error={getError(
          'too_many_options',
          'too_few_options',
          'option_empty',
          'option_too_long',
          'options_identical',
          'key_missing',
        )}
        onChange={onChange}
      />
      <TextField
        label={t('authoring.question.explanation')}
        placeholder={t('authoring.optional')}
        hint={t('authoring.question.explanationHint')}
        multiline
        value={question.explanation}
        error={getError('explanation_too_long')}
        onChangeText={explanation => onChange({ explanation })}
      />
      <SubjectField
        value={question.subject}
        suggestions={subjects}
        error={getError('subject_too_long')}
        onChange={subject => onChange({ subject })}
      />
      <MarksField
        label={t('authoring.question.marks')}
        value={question.marks}
        error={getError('marks_invalid')}
        onChange={marks => onChange({ marks })}
      />
    </>
  );
}
