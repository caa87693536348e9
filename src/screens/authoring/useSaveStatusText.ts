import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useAppScope';
import { hasUnsentWork, type LocalDraft } from '../../store/drafts/draftStore';

export function useSaveStatusText(draft: LocalDraft): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!hasUnsentWork(draft)) {
    return draft.revision === 0 ? t('authoring.draft') : t('authoring.save.saved');
  }
  return draft.saveStatus === 'unsaved' && isOnline
    ? t('authoring.save.saving')
    : t('authoring.save.onDevice');
}
