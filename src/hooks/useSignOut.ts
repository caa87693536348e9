import { sumValues } from '@lamplight/domain';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../store/dialogStore';
import { createSubmissionDrafts } from '../store/submissionDrafts';
import { signOutUser } from '../store/userScope';
import { useAction, type Action } from './useAction';
import { useUserScope } from './useUserScope';

/** Confirms, with a warning when work is unsent, then signs out. */
export function useSignOut(): Action<void> {
  const { t } = useTranslation();
  const scope = useUserScope();

  return useAction(
    async () => {
      const unsentCount = sumValues(Object.values(scope.unsentCountStore.getState()));
      const pageCount = scope.getInstance(createSubmissionDrafts).countNewPages();
      const warnings = [
        unsentCount > 0 && t('auth.signOut.unsent', { count: unsentCount }),
        pageCount > 0 && t('auth.signOut.unsubmittedPages', { count: pageCount }),
      ].filter(Boolean);
      const hasUnsentWork = warnings.length > 0;
      const isConfirmed = await confirmAction({
        title: t('auth.signOut.title'),
        message: hasUnsentWork ? warnings.join('\n\n') : t('auth.signOut.message'),
        confirmLabel: t(hasUnsentWork ? 'auth.signOut.anyway' : 'auth.signOut.action'),
        isDestructive: hasUnsentWork,
      });
      if (isConfirmed) {
        await signOutUser(scope);
      }
    },
    { worksOffline: true },
  );
}
