import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useUserScope } from '../../hooks/useUserScope';
import { signOutUser } from '../../store/userScope';
import { useEmailVerification } from './useEmailVerification';

interface VerifyEmailScreenProps {
  email: string;
  onVerified: () => void;
}

export function VerifyEmailScreen({ email, onVerified }: VerifyEmailScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useUserScope();
  const { isLinkSent, error, confirmVerified, resendLink } = useEmailVerification(onVerified);
  // An account without a profile has nothing to lose, so this needs no confirmation.
  const signOut = useAction(() => signOutUser(scope), { worksOffline: true });

  return (
    <Screen
      offlineMessage={t('auth.offline')}
      header={
        <TabHeader overline={t('auth.profile.welcome')} title={t('auth.verifyEmail.title')} />
      }
      footer={
        <Button
          fill
          label={t('auth.verifyEmail.action')}
          isLoading={confirmVerified.isPending}
          onPress={confirmVerified.run}
        />
      }
    >
      <ScrollContent>
        <ErrorNotice error={error} />
        <EmptyState
          icon={MailCheck}
          title={t(isLinkSent ? 'auth.verifyEmail.sentTitle' : 'auth.verifyEmail.unsentTitle')}
          message={t('auth.verifyEmail.message', { email })}
        />
        <Button
          variant="secondary"
          label={t('auth.verifyEmail.resend')}
          isLoading={resendLink.isPending}
          onPress={resendLink.run}
        />
        <Button variant="text" label={t('auth.verifyEmail.useAnother')} onPress={signOut.run} />
      </ScrollContent>
    </Screen>
  );
}
