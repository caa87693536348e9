import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createDraftStore, type LocalDraft } from '../../../store/drafts/draftStore';
import { createDraftSync } from '../../../store/drafts/draftSync';
import { createImportStore } from '../../../store/drafts/importStore';

/** Renders nothing unless the server has refused the draft. */
export function SaveNotice({ draft }: { draft: LocalDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { forkDraft } = useUserInstance(createDraftStore);
  const { retryFailures } = useUserInstance(createDraftSync);
  const { moveImport } = useUserInstance(createImportStore);

  function keepAsSeparateDraft(): void {
    const draftId = forkDraft(draft);
    moveImport(draft.id, draftId);
    navigation.setParams({ draftId });
  }

  if (draft.saveStatus === 'conflict') {
    return (
      <Notice
        tone="error"
        message={t('authoring.save.conflict')}
        action={{
          label: t('authoring.save.keepBoth'),
          onPress: keepAsSeparateDraft,
        }}
      />
    );
  }
  return (
    draft.saveStatus === 'failed' && (
      <Notice
        tone="error"
        message={t('authoring.save.failed')}
        action={{ label: t('common.retry'), onPress: retryFailures }}
      />
    )
  );
}
