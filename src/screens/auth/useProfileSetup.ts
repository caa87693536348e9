import { linkCodeSchema, type ProfileForm } from '@lamplight/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../hooks/useAction';
import { useUserScope } from '../../hooks/useUserScope';
import { translateError, translateErrorCode } from '../../i18n/translateError';

type SignUpRole = 'student' | 'parent';

export interface ProfileSetup {
  role: SignUpRole;
  setRole: (role: SignUpRole) => void;
  linkCode: string;
  setLinkCode: (linkCode: string) => void;
  linkCodeError: string | undefined;
  /** True after the profile was created but the link code was refused. */
  isProfileCreated: boolean;
  completeSetup: Action<ProfileForm>;
}

export function useProfileSetup(onPendingChange: (isPending: boolean) => void): ProfileSetup {
  const { t } = useTranslation();
  const { services, settingsStore } = useUserScope();
  const [role, setRole] = useState<SignUpRole>('student');
  const [linkCode, setLinkCode] = useState('');
  const [linkCodeError, setLinkCodeError] = useState<string>();
  const [isProfileCreated, setIsProfileCreated] = useState(false);

  const completeSetup = useAction(
    async (profile: ProfileForm) => {
      const hasLinkCode = role === 'parent' && linkCode.trim() !== '';
      const issueCode = hasLinkCode
        ? linkCodeSchema.safeParse(linkCode).error?.issues[0]?.message
        : undefined;
      setLinkCodeError(issueCode && translateErrorCode(t, issueCode));
      if (issueCode) {
        return;
      }

      onPendingChange(true);
      const { language } = settingsStore.getState();
      await services.callFunction('createProfile', { ...profile, role, language });
      try {
        if (hasLinkCode) {
          await services.callFunction('redeemLinkCode', { code: linkCode });
        }
        onPendingChange(false);
      } catch (error) {
        setIsProfileCreated(true);
        setLinkCodeError(translateError(t, error));
      }
    },
    { errorDisplay: 'inline' },
  );

  return { role, setRole, linkCode, setLinkCode, linkCodeError, isProfileCreated, completeSetup };
}
