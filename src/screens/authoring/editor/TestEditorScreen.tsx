import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, PillGroup, Screen, ScreenHeader } from '../../../components';
import { getLoadedData } from '../../../hooks/loadState';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import type { ScreenProps } from '../../../navigation/types';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { DraftPlaceholder } from '../DraftFrame';
import { PendingImportNotice } from '../import/PendingImportNotice';
import { useOpenDraft } from '../useDrafts';
import { useQuestionCommands } from '../useQuestionCommands';
import { useSaveStatusText } from '../useSaveStatusText';
import type { ProblemGroup } from './ProblemList';
import { PublishSheet } from './PublishSheet';
import { QuestionList } from './QuestionList';
import { SaveNotice } from './SaveNotice';
import { SettingsForm } from './SettingsForm';
import { useDraftCommands, type DraftCommands } from './useDraftCommands';

type EditorTab = 'settings' | 'questions';

interface TestEditorProps extends DraftCommands {
  draft: LocalDraft;
  initialTab: EditorTab | undefined;
}

function TestEditor({ draft, initialTab, publish, discard }: TestEditorProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { addQuestion } = useQuestionCommands(draft);
  const { id: draftId, content } = draft;
  const hasQuestions = content.questions.length > 0;
  const [tab, setTab] = useState(initialTab ?? (hasQuestions ? 'questions' : 'settings'));
  const [isPublishing, setIsPublishing] = useState(false);
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);

  function openQuestion(questionId: string | null | undefined): void {
    if (questionId) {
      navigate('QuestionEditor', { draftId, questionId });
    }
  }

  function startPublishing(): void {
    publish.reset();
    setHasTriedPublishing(true);
    setIsPublishing(true);
  }

  function showProblem({ scope, code, questionIndexes }: ProblemGroup): void {
    setIsPublishing(false);
    setTab(scope === 'settings' ? 'settings' : 'questions');
    if (code === 'key_missing') {
      navigate('KeyGrid', { draftId });
    } else {
      openQuestion(content.questions[questionIndexes[0] ?? -1]?.id);
    }
  }

  const questionsLabel = t('authoring.editor.questions');
  return (
    <Screen
      offlineMessage={t('authoring.save.offlineBanner')}
      header={
        <>
          <ScreenHeader
            title={content.title.trim() || t('authoring.newTest')}
            subtitle={useSaveStatusText(draft)}
            actions={
              hasQuestions && (
                <IconButton
                  icon={Eye}
                  accessibilityLabel={t('authoring.preview.open')}
                  onPress={() => navigate('TestPreview', { draftId })}
                />
              )
            }
          />
          <PillGroup<EditorTab>
            options={[
              { value: 'settings', label: t('authoring.editor.settings') },
              {
                value: 'questions',
                label: hasQuestions
                  ? `${questionsLabel} ${content.questions.length}`
                  : questionsLabel,
              },
            ]}
            value={tab}
            onChange={setTab}
          />
          <SaveNotice draft={draft} />
          <PendingImportNotice draftId={draftId} />
        </>
      }
      footer={
        <>
          {tab === 'questions' && (
            <Button
              variant="secondary"
              fill
              label={t('authoring.editor.addQuestion')}
              onPress={() => openQuestion(addQuestion())}
            />
          )}
          {tab === 'settings' && !hasQuestions && (
            <Button
              fill
              label={t('authoring.editor.toQuestions')}
              trailingIcon={ChevronRight}
              onPress={() => setTab('questions')}
            />
          )}
          {hasQuestions && (
            <Button
              fill
              label={t('authoring.publish.start')}
              isDisabled={draft.saveStatus === 'conflict'}
              onPress={startPublishing}
            />
          )}
        </>
      }
    >
      {tab === 'settings' ? (
        <SettingsForm
          draft={draft}
          showsOmissions={hasTriedPublishing}
          onDelete={() => discard.run(draft)}
        />
      ) : (
        <QuestionList draft={draft} />
      )}
      {isPublishing && (
        <PublishSheet
          draft={draft}
          publish={publish}
          onClose={() => setIsPublishing(false)}
          onSelectProblem={showProblem}
        />
      )}
    </Screen>
  );
}

export function TestEditorScreen({ route }: ScreenProps<'TestEditor'>): ReactNode {
  const state = useOpenDraft(route.params.draftId);
  const commands = useDraftCommands();
  const { publish, discard } = commands;
  const draft = getLoadedData(state);

  if (draft) {
    return <TestEditor draft={draft} initialTab={route.params.tab} {...commands} />;
  }
  // Publishing deletes the draft, and that can arrive before the callable's response.
  return (
    <DraftPlaceholder
      state={publish.isPending || discard.isPending ? { status: 'loading' } : state}
    />
  );
}
