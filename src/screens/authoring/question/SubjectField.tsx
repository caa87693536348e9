import { MAX_SUBJECT_LENGTH } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, PillGroup, TextField } from '../../../components';

const MAX_SUGGESTION_COUNT = 12;

interface SubjectFieldProps {
  value: string;
  /** The subjects that the paper already uses. */
  suggestions: string[];
  hint?: string;
  error?: string;
  onChange: (subject: string) => void;
}

export function SubjectField({
  suggestions,
  onChange,
  ...fieldProps
}: SubjectFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        label={t('authoring.question.subject')}
        placeholder={t('authoring.optional')}
        maxLength={MAX_SUBJECT_LENGTH}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <PillGroup
          options={suggestions
            .slice(0, MAX_SUGGESTION_COUNT)
            .map(subject => ({ value: subject, label: subject }))}
          value={fieldProps.value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
