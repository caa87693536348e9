import {
  applyKeyList,
  groupByKey,
  MAX_KEY_LIST_LENGTH,
  type DraftQuestion,
} from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, TextField } from '../../../components';
import { showToast } from '../../../store/toastStore';
import type { DraftEditor } from '../useDrafts';

const MAX_QUOTED_LENGTH = 120;

interface KeyListFormProps {
  questions: DraftQuestion[];
  editor: DraftEditor;
  onDone: () => void;
}

/** Shows what a pasted key list will change before it is applied. */
export function KeyListForm({ questions, editor, onDone }: KeyListFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isTooLong = text.length > MAX_KEY_LIST_LENGTH;
  const result = applyKeyList(questions, isTooLong ? '' : text);

  function applyKeys(): void {
    editor.editQuestions(() => result.questions);
    showToast(t('authoring.keys.applied', { count: result.appliedCount }));
    onDone();
  }

  return (
    <>
      <TextField
        label={t('authoring.keys.list')}
        placeholder="1-b 2-d 3-a"
        hint={t('authoring.keys.listHint')}
        error={isTooLong ? t('errors.too_long') : undefined}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {Array.from(
        groupByKey(result.problems, problem => problem.code),
        ([code, problems]) => (
          <Notice
            key={code}
            tone="error"
            title={t(`authoring.keys.problems.${code}`)}
            message={problems
              .map(problem => problem.fragment)
              .join(', ')
              .slice(0, MAX_QUOTED_LENGTH)}
          />
        ),
      )}
      {result.replacedCount > 0 && (
        <Notice message={t('authoring.keys.replaces', { count: result.replacedCount })} />
      )}
      <Button
        label={
          result.appliedCount > 0
            ? t('authoring.keys.apply', { count: result.appliedCount })
            : t('authoring.apply')
        }
        isDisabled={result.appliedCount === 0}
        onPress={applyKeys}
      />
    </>
  );
}
