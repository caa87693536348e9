import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, StateView, wrapInScrollContent } from '../../components';
import type { LoadState } from '../../hooks/loadState';
import type { LocalDraft } from '../../store/drafts/draftStore';
import { useLocalDraft } from './useDrafts';

/** The screen of a draft that is loading, or that has been published or deleted. */
export function DraftPlaceholder({
  state = { status: 'content', data: null },
}: {
  state?: LoadState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('authoring.draft')} />}>
      <StateView state={state} wrapPlaceholder={wrapInScrollContent}>
        {() => null}
      </StateView>
    </Screen>
  );
}

interface DraftFrameProps {
  draftId: string;
  children: (draft: LocalDraft) => ReactNode;
}

/** For a screen above the editor, which has already loaded the draft. */
export function DraftFrame({ draftId, children }: DraftFrameProps): ReactNode {
  const draft = useLocalDraft(draftId);
  return draft ? children(draft) : <DraftPlaceholder />;
}
