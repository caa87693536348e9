import { AppError } from '@lamplight/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction, type Action } from '../../hooks/useAction';
import { useAppScope } from '../../hooks/useAppScope';
import { showToast } from '../../store/toastStore';

interface EmailVerification {
  isLinkSent: boolean;
  /** The failure of the automatic check or first email. */
  error: Error | null;
  confirmVerified: Action<void>;
  resendLink: Action<void>;
}

/** Sends the link once, and checks the account each time the user returns from their mail app. */
export function useEmailVerification(onVerified: () => void): EmailVerification {
  const { t } = useTranslation();
  const { services, settingsStore, connectionStore } = useAppScope();
  const isActive = useStore(connectionStore, state => state.isForeground && state.isOnline);
  const [isLinkSent, setIsLinkSent] = useState(false);

  async function fetchIsVerified(): Promise<boolean> {
    await services.auth.reloadAccount();
    return services.auth.getAccount()?.isEmailVerified === true;
  }

  async function sendLink(): Promise<void> {
    await services.auth.sendVerificationEmail(settingsStore.getState().language);
    setIsLinkSent(true);
  }

  const checkAccount = useAction(
    async () => {
      if (await fetchIsVerified()) {
        onVerified();
      } else if (!isLinkSent) {
        await sendLink();
      }
    },
    { errorDisplay: 'inline' },
  );
  const runCheck = useEffectEvent(() => checkAccount.run());
  useEffect(() => {
    if (isActive) {
      runCheck();
    }
  }, [isActive]);

  const confirmVerified = useAction(async () => {
    if (!(await fetchIsVerified())) {
      throw new AppError('email_not_verified', 'isEmailVerified is false after a reload');
    }
    onVerified();
  });

  const resendLink = useAction(async () => {
    await sendLink();
    checkAccount.reset();
    showToast(t('auth.verifyEmail.resent'));
  });

  return { isLinkSent, error: checkAccount.error, confirmVerified, resendLink };
}
