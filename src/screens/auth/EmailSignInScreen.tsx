import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import type { AuthScreenProps } from '../../navigation/types';
import { CredentialsForm } from './CredentialsForm';

export function EmailSignInScreen({ navigation }: AuthScreenProps<'EmailSignIn'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  return (
    <CredentialsForm
      purpose="signIn"
      onSubmit={auth.signInWithEmail}
      renderLinks={getEmail => (
        <>
          <Button
            variant="secondary"
            label={t('auth.signIn.createAccount')}
            onPress={() => navigation.navigate('EmailSignUp')}
          />
          <Button
            variant="text"
            label={t('auth.signIn.forgotPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: getEmail() })}
          />
        </>
      )}
    />
  );
}
