import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { DraftFrame } from '../DraftFrame';
import { ImportReviewView } from './ImportReviewView';
import { ImportSourceView } from './ImportSourceView';
import { useQuestionImport } from './useQuestionImport';

function ImportSteps({ draft }: { draft: LocalDraft }): ReactNode {
  const questionImport = useQuestionImport(draft);
  const { review } = questionImport;
  return review ? (
    <ImportReviewView {...questionImport} review={review} />
  ) : (
    <ImportSourceView {...questionImport} />
  );
}

export function ImportScreen({ route }: ScreenProps<'QuestionImport'>): ReactNode {
  return (
    <DraftFrame draftId={route.params.draftId}>{draft => <ImportSteps draft={draft} />}</DraftFrame>
  );
}
