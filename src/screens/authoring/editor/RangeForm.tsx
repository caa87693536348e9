import {
  isValidQuestionMarks,
  listDraftSubjects,
  parseMarks,
  updateQuestionRange,
  type DraftQuestion,
} from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Row, TextField } from '../../../components';
import { showToast } from '../../../store/toastStore';
import { CountField } from '../numberFields';
import { SubjectField } from '../question/SubjectField';
import type { DraftEditor } from '../useDrafts';
import { useProblemText } from '../useProblemText';

interface RangeFormProps {
  questions: DraftQuestion[];
  editor: DraftEditor;
  onDone: () => void;
}

/** Sets the subject, the marks or both on a run of questions. */
export function RangeForm({ questions, editor, onDone }: RangeFormProps): ReactNode {
  const { t } = useTranslation();
  const getProblemText = useProblemText();
  const [firstNumber, setFirstNumber] = useState<number | null>(1);
  const [lastNumber, setLastNumber] = useState<number | null>(questions.length);
  const [subject, setSubject] = useState('');
  const [marksText, setMarksText] = useState('');

  const isRangeValid =
    firstNumber !== null &&
    lastNumber !== null &&
    firstNumber <= lastNumber &&
    lastNumber <= questions.length;
  const marks = parseMarks(marksText);
  const hasMarksError = marksText.trim() !== '' && !isValidQuestionMarks(marks);
  const changes = {
    ...(subject.trim() !== '' && { subject: subject.trim() }),
    ...(marks !== null && { marks }),
  };

  function applyChanges(): void {
    if (isRangeValid) {
      editor.editQuestions(current =>
        updateQuestionRange(current, { firstNumber, lastNumber }, changes),
      );
      showToast(t('authoring.range.applied', { count: lastNumber - firstNumber + 1 }));
      onDone();
    }
  }

  return (
    <>
      <Field
        label={t('authoring.range.title')}
        isLabelHidden
        error={isRangeValid ? undefined : t('authoring.range.bounds', { total: questions.length })}
      >
        <Row gap="md">
          <Column fill>
            <CountField
              label={t('authoring.range.from')}
              value={firstNumber}
              onChange={setFirstNumber}
            />
          </Column>
          <Column fill>
            <CountField
              label={t('authoring.range.to')}
              value={lastNumber}
              onChange={setLastNumber}
            />
          </Column>
        </Row>
      </Field>
      <SubjectField
        value={subject}
        suggestions={listDraftSubjects(questions)}
        onChange={setSubject}
      />
      <TextField
        label={t('authoring.question.marks')}
        placeholder={t('authoring.optional')}
        hint={t('authoring.range.hint')}
        keyboardType="decimal-pad"
        value={marksText}
        error={hasMarksError ? getProblemText('marks_invalid') : undefined}
        onChangeText={setMarksText}
      />
      <Button
        label={t('authoring.apply')}
        isDisabled={!isRangeValid || hasMarksError || Object.keys(changes).length === 0}
        onPress={applyChanges}
      />
    </>
  );
}
