import { moveQuestion, type DraftQuestion } from '@lamplight/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button, Sheet, type SheetAction } from '../../../components';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { CountField } from '../numberFields';
import { useDraftEditor } from '../useDrafts';
import { useQuestionCommands } from '../useQuestionCommands';

interface MoveFormProps {
  questionCount: number;
  onMove: (targetIndex: number) => void;
}

function MoveForm({ questionCount, onMove }: MoveFormProps): ReactNode {
  const { t } = useTranslation();
  const [position, setPosition] = useState<number | null>(null);
  const isInRange = position !== null && position <= questionCount;
  const rangeText = t('authoring.range.bounds', { total: questionCount });
  return (
    <>
      <CountField
        label={t('authoring.editor.newPosition')}
        autoFocus
        hint={rangeText}
        error={position === null || isInRange ? undefined : rangeText}
        value={position}
        onChange={setPosition}
      />
      <Button
        label={t('authoring.editor.move')}
        isDisabled={!isInRange}
        onPress={() => onMove((position ?? 1) - 1)}
      />
    </>
  );
}

interface QuestionActionSheetsProps {
  draft: LocalDraft;
  question: DraftQuestion;
  isVisible: boolean;
  onClose: () => void;
}

export function QuestionActionSheets({
  draft,
  question,
  isVisible,
  onClose,
}: QuestionActionSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { editQuestions } = useDraftEditor(draft.id);
  const { duplicateQuestion, deleteQuestion } = useQuestionCommands(draft);
  const [isMoving, setIsMoving] = useState(false);
  const { questions } = draft.content;
  const index = questions.indexOf(question);
  const title = t('tests.question.number', { questionNumber: index + 1 });

  function moveTo(targetIndex: number): void {
    setIsMoving(false);
    editQuestions(current => moveQuestion(current, question, targetIndex));
  }

  const actions: (SheetAction | false)[] = [
    index > 0 && {
      title: t('authoring.editor.moveUp'),
      icon: ArrowUp,
      tone: 'info',
      onPress: () => moveTo(index - 1),
    },
    index < questions.length - 1 && {
      title: t('authoring.editor.moveDown'),
      icon: ArrowDown,
      tone: 'info',
      onPress: () => moveTo(index + 1),
    },
    questions.length > 2 && {
      title: t('authoring.editor.moveTo'),
      icon: ArrowUpDown,
      tone: 'info',
      onPress: () => setIsMoving(true),
    },
    {
      title: t('authoring.editor.duplicate'),
      icon: Copy,
      onPress: () => duplicateQuestion(question),
    },
    {
      title: t('common.delete'),
      icon: Trash,
      tone: 'error',
      onPress: () => deleteQuestion(question),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={title}
        actions={actions.filter(action => action !== false)}
      />
      <Sheet isVisible={isMoving} onClose={() => setIsMoving(false)} title={title}>
        <MoveForm questionCount={questions.length} onMove={moveTo} />
      </Sheet>
    </>
  );
}
