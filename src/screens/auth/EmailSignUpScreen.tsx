import { MIN_PASSWORD_LENGTH, signUpSchema, type Credentials } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField, PasswordField } from './credentialFields';

export function EmailSignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { control, handleSubmit, setFocus } = useSchemaForm(signUpSchema, {
    email: '',
    password: '',
  });
  const signUp = useAction(
    ({ email, password }: Credentials) => auth.signUpWithEmail(email, password),
    {
      errorDisplay: 'inline',
    },
  );
  const submitForm = handleSubmit(signUp.run);

  return (
    <AuthFormScreen title={t('auth.signUp.title')} message={t('auth.signUp.message')}>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('auth.signUp.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={signUp.error} />
      <Button label={t('auth.signUp.action')} isLoading={signUp.isPending} onPress={submitForm} />
    </AuthFormScreen>
  );
}
