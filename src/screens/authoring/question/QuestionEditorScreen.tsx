import { listDraftSubjects, updateQuestion, type DraftQuestion } from '@lamplight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Screen, ScreenHeader, ScrollContent } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { DraftPlaceholder } from '../DraftFrame';
import { useDraftEditor, useLocalDraft } from '../useDrafts';
import { useQuestionCommands } from '../useQuestionCommands';
import { useSaveStatusText } from '../useSaveStatusText';
import { QuestionForm } from './QuestionForm';
import { QuestionImageField } from './QuestionImageField';

interface QuestionEditorProps extends Pick<ScreenProps<'QuestionEditor'>, 'navigation'> {
  draft: LocalDraft;
  question: DraftQuestion;
}

function QuestionEditor({ draft, question, navigation }: QuestionEditorProps): ReactNode {
  const { t } = useTranslation();
  const { editQuestions } = useDraftEditor(draft.id);
  const { addQuestion, deleteQuestion, isBlank } = useQuestionCommands(draft);
  const { questions } = draft.content;
  const [isNew] = useState(isBlank(question));
  // Read once, so that the subject being typed does not appear among its own suggestions.
  const [subjects] = useState(() => listDraftSubjects(questions));
  const index = questions.indexOf(question);
  const previousQuestion = questions[index - 1];
  const nextQuestion = questions[index + 1];

  // "Add next" leaves an empty question behind when the teacher has finished.
  const removeIfBlank = useEffectEvent(() => {
    if (isBlank(question)) {
      void deleteQuestion(question);
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => removeIfBlank()), [navigation]);

  function openQuestion(questionId: string | null | undefined): void {
    if (questionId) {
      navigation.setParams({ questionId });
    }
  }

  async function deleteAndClose(): Promise<void> {
    if (await deleteQuestion(question)) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('authoring.save.offlineBanner')}
      header={
        <ScreenHeader
          title={t('authoring.question.position', { number: index + 1, total: questions.length })}
          subtitle={useSaveStatusText(draft)}
          actions={
            <IconButton
              icon={Trash}
              accessibilityLabel={t('authoring.editor.deleteQuestion')}
              onPress={deleteAndClose}
            />
          }
        />
      }
      footer={
        <>
          <IconButton
            icon={ChevronLeft}
            shape="square"
            accessibilityLabel={t('common.previous')}
            isDisabled={!previousQuestion || isBlank(question)}
            onPress={() => openQuestion(previousQuestion?.id)}
          />
          {nextQuestion ? (
            <Button
              variant="secondary"
              fill
              label={t('common.next')}
              trailingIcon={ChevronRight}
              onPress={() => openQuestion(nextQuestion.id)}
            />
          ) : (
            <Button
              variant="secondary"
              fill
              icon={Plus}
              label={t('authoring.question.addNext')}
              isDisabled={isBlank(question)}
              onPress={() => openQuestion(addQuestion())}
            />
          )}
          <Button fill label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollContent>
        <QuestionForm
          question={question}
          subjects={subjects}
          isNew={isNew}
          imageField={<QuestionImageField draft={draft} question={question} />}
          onChange={changes =>
            editQuestions(current => updateQuestion(current, question.id, changes))
          }
        />
      </ScrollContent>
    </Screen>
  );
}

export function QuestionEditorScreen({
  route,
  navigation,
}: ScreenProps<'QuestionEditor'>): ReactNode {
  const { draftId, questionId } = route.params;
  const draft = useLocalDraft(draftId);
  const question = draft?.content.questions.find(({ id }) => id === questionId);
  return draft && question ? (
    <QuestionEditor key={questionId} draft={draft} question={question} navigation={navigation} />
  ) : (
    <DraftPlaceholder />
  );
}
