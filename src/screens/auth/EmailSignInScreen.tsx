import { signInSchema, type Credentials } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AuthScreenProps } from '../../navigation/types';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField, PasswordField } from './credentialFields';

export function EmailSignInScreen({ navigation }: AuthScreenProps<'EmailSignIn'>): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { control, handleSubmit, setFocus, getValues } = useSchemaForm(signInSchema, {
    email: '',
    password: '',
  });
  const signIn = useAction(
    ({ email, password }: Credentials) => auth.signInWithEmail(email, password),
    {
      errorDisplay: 'inline',
    },
  );
  const submitForm = handleSubmit(signIn.run);

  return (
    <AuthFormScreen title={t('auth.signIn.title')} message={t('auth.signIn.message')}>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="current-password"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={signIn.error} />
      <Button label={t('auth.signIn.action')} isLoading={signIn.isPending} onPress={submitForm} />
      <Button
        variant="secondary"
        label={t('auth.signIn.createAccount')}
        onPress={() => navigation.navigate('EmailSignUp')}
      />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
      />
    </AuthFormScreen>
  );
}
