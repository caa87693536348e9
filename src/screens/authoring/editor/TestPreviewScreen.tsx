import type { DraftQuestion } from '@lamplight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ProgressBar, Screen, ScreenHeader, Text } from '../../../components';
import {
  ExplanationCard,
  MarksBadges,
  OptionList,
  QuestionHeading,
  QuestionPage,
  QuestionPrompt,
} from '../../../components/questions';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import type { ScreenProps } from '../../../navigation/types';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { DraftFrame, DraftPlaceholder } from '../DraftFrame';

/** Choosing an option reveals the key and the explanation, as a student's review will. */
function PreviewOptions({ question }: { question: DraftQuestion }): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { options, correctIndex, explanation } = question;
  const correctIndexes =
    selectedIndex === null || correctIndex === null ? undefined : [correctIndex];
  return (
    <>
      <OptionList
        options={options}
        selectedIndex={selectedIndex}
        correctIndexes={correctIndexes}
        onSelect={setSelectedIndex}
      />
      {correctIndexes ? (
        <ExplanationCard
          questionKey={{ correctIndexes, isBonus: false, explanation: explanation.trim() }}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t(correctIndex === null ? 'authoring.preview.noKey' : 'authoring.preview.hint')}
        </Text>
      )}
    </>
  );
}

function TestPreview({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { title, questions, negativeMark } = draft.content;
  const [requestedIndex, setIndex] = useState(0);
  // The current question can be deleted from the question editor.
  const index = Math.min(requestedIndex, questions.length - 1);
  const question = questions[index];
  if (question === undefined) {
    return <DraftPlaceholder />;
  }

  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('authoring.save.offlineBanner')}
      header={
        <>
          <ScreenHeader
            title={title.trim() || t('authoring.newTest')}
            subtitle={t('authoring.preview.subtitle')}
            actions={
              <IconButton
                icon={Pencil}
                accessibilityLabel={t('common.edit')}
                onPress={() =>
                  navigation.navigate('QuestionEditor', {
                    draftId: draft.id,
                    questionId: question.id,
                  })
                }
              />
            }
          />
          <ProgressBar
            fraction={(index + 1) / questions.length}
            accessibilityLabel={t('authoring.question.position', {
              number: index + 1,
              total: questions.length,
            })}
          />
        </>
      }
      footer={
        <>
          <IconButton
            icon={ChevronLeft}
            shape="square"
            accessibilityLabel={t('common.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          {index < questions.length - 1 ? (
            <Button
              fill
              label={t('common.next')}
              trailingIcon={ChevronRight}
              onPress={() => setIndex(index + 1)}
            />
          ) : (
            <Button fill label={t('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      <QuestionPage
        questionKey={question.id}
        onSwipe={offset => setIndex(Math.max(index + offset, 0))}
      >
        <QuestionHeading questionNumber={index + 1} questionCount={questions.length}>
          <MarksBadges marks={question.marks ?? 0} negativeMark={negativeMark ?? 0} />
        </QuestionHeading>
        <QuestionPrompt
          question={question}
          localImagePath={draft.pendingImages[question.id]?.file.path}
        />
        <PreviewOptions question={question} />
      </QuestionPage>
    </Screen>
  );
}

export function TestPreviewScreen({ route }: ScreenProps<'TestPreview'>): ReactNode {
  return (
    <DraftFrame draftId={route.params.draftId}>{draft => <TestPreview draft={draft} />}</DraftFrame>
  );
}
