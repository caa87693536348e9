import type { TestSection } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import FileInput from 'lucide-react-native/icons/file-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import Tags from 'lucide-react-native/icons/tags';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, Sheet } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { Shortcuts } from '../../home/Shortcuts';
import { useDraftEditor } from '../useDrafts';
import { QuestionActionSheets } from './QuestionActionSheets';
import { QuestionRow } from './QuestionRow';
import { RangeForm } from './RangeForm';

/** Keyed by the index of each section's first question. */
function createSectionHeadings(t: TFunction, sections: TestSection[]): Map<number, string> {
  const headings = new Map<number, string>();
  let startIndex = 0;
  sections.forEach(({ title, questionCount, durationMin }, index) => {
    const name = title.trim() || t('authoring.sections.name', { number: index + 1 });
    headings.set(startIndex, `${name} · ${t('common.time.minutes', { minutes: durationMin })}`);
    startIndex += questionCount;
  });
  return headings;
}

export function QuestionList({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { id: draftId, content } = draft;
  const editor = useDraftEditor(draftId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'range' | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedQuestion = content.questions.find(question => question.id === selectedId);
  const sectionHeadings = createSectionHeadings(t, content.sections);

  const openQuestion = useCallback(
    (questionId: string) => navigate('QuestionEditor', { draftId, questionId }),
    [navigate, draftId],
  );
  const showActions = useCallback((questionId: string) => {
    setSelectedId(questionId);
    setOpenSheet('actions');
  }, []);
  const openImport = (): void => navigate('QuestionImport', { draftId });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ItemList
        state={{ status: 'content', data: content.questions }}
        header={
          content.questions.length > 0 && (
            <Shortcuts
              shortcuts={[
                {
                  label: t('authoring.editor.import'),
                  icon: FileInput,
                  tone: 'info',
                  onPress: openImport,
                },
                {
                  label: t('authoring.keys.title'),
                  icon: KeyRound,
                  tone: 'success',
                  onPress: () => navigate('KeyGrid', { draftId }),
                },
                {
                  label: t('authoring.range.shortcut'),
                  icon: Tags,
                  tone: 'flagged',
                  onPress: () => setOpenSheet('range'),
                },
              ]}
            />
          )
        }
        empty={{
          icon: FileInput,
          title: t('authoring.editor.emptyTitle'),
          message: t('authoring.editor.emptyMessage'),
          action: { label: t('authoring.import.title'), onPress: openImport },
        }}
        renderItem={(question, index) => (
          <QuestionRow
            question={question}
            number={index + 1}
            sectionHeading={sectionHeadings.get(index)}
            onOpen={openQuestion}
            onShowActions={showActions}
          />
        )}
      />
      {selectedQuestion && (
        <QuestionActionSheets
          draft={draft}
          question={selectedQuestion}
          isVisible={openSheet === 'actions'}
          onClose={closeSheet}
        />
      )}
      <Sheet
        isVisible={openSheet === 'range'}
        onClose={closeSheet}
        title={t('authoring.range.title')}
      >
        <RangeForm questions={content.questions} editor={editor} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
