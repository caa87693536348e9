import type { CallableRequest } from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useUserInstance } from '../../../hooks/useUserScope';
import { confirmAction } from '../../../store/dialogStore';
import { createDraftStore, type LocalDraft } from '../../../store/drafts/draftStore';
import { createImportStore } from '../../../store/drafts/importStore';
import { showToast } from '../../../store/toastStore';

export interface DraftCommands {
  publish: Action<CallableRequest<'publishTest'>>;
  discard: Action<LocalDraft>;
}

export function useDraftCommands(): DraftCommands {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { callFunction, testDrafts } = useServices();
  const { removeDraft } = useUserInstance(createDraftStore);
  const { removeImport } = useUserInstance(createImportStore);

  function closeDraft(draftId: string, message: string): void {
    navigation.popTo('Tabs', { screen: 'Tests' });
    removeDraft(draftId);
    removeImport(draftId);
    showToast(message);
  }

  const publish = useAction(
    async (request: CallableRequest<'publishTest'>) => {
      await callFunction('publishTest', request);
      closeDraft(request.draftId, t('authoring.publish.done'));
    },
    { errorDisplay: 'inline' },
  );

  const discard = useAction(async ({ id, saveStatus }: LocalDraft) => {
    const isConfirmed = await confirmAction({
      title: t('authoring.editor.deleteDraftTitle'),
      message: t('authoring.editor.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The local copy goes first, so that no autosave recreates the document.
    closeDraft(id, t('authoring.editor.draftDeleted'));
    // In a conflict, the server holds another device's work, which the teacher has not seen here.
    if (saveStatus !== 'conflict') {
      await testDrafts.deleteDraft(id);
    }
  });

  return { publish, discard };
}
