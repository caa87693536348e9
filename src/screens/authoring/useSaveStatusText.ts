import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useAppScope';
import type { LocalDraft } from '../../store/drafts/draftStore';

export function useSaveStatusText({ saveStatus, revision }: LocalDraft): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (saveStatus === 'saved') {
    return revision === 0 ? t('authoring.draft') : t('authoring.save.saved');
  }
  return saveStatus === 'unsaved' && isOnline
    ? t('authoring.save.saving')
    : t('authoring.save.onDevice');
}
