import { isKeyErrorCode, listQuestionProblems, type DraftQuestion } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, Text } from '../../../components';
import { QuestionForm } from '../question/QuestionForm';
import { useProblemText } from '../useProblemText';
import { type ImportItem } from './importItems';

const MAX_SOURCE_LENGTH = 2000;

interface ImportFixSheetProps {
  item: ImportItem;
  onChange: (changes: Partial<DraftQuestion>) => void;
  onConfirm: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Shows the source text above the question that was read from it. */
export function ImportFixSheet({
  item,
  onChange,
  onConfirm,
  onRemove,
  onClose,
}: ImportFixSheetProps): ReactNode {
  const { t } = useTranslation();
  const getProblemText = useProblemText();
  const canConfirm = listQuestionProblems(item.question).every(isKeyErrorCode);

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('authoring.import.line', { number: item.lineNumber })}
      footer={
        <>
          <Button variant="dangerTint" label={t('common.remove')} onPress={onRemove} />
          <Button
            fill
            label={t('authoring.import.confirm')}
            isDisabled={!canConfirm}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Card variant="tinted" gap="xs">
        <Text variant="label">
          {item.errorCode ? getProblemText(item.errorCode) : t('authoring.import.source')}
        </Text>
        <Text variant="caption" selectable>
          {item.sourceText.slice(0, MAX_SOURCE_LENGTH)}
        </Text>
      </Card>
      <QuestionForm question={item.question} subjects={[]} onChange={onChange} />
    </Sheet>
  );
}
