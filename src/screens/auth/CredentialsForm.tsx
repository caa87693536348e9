import {
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
  type Credentials,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField, PasswordField } from './credentialFields';

interface CredentialsFormProps {
  purpose: 'signIn' | 'signUp';
  onSubmit: (email: string, password: string) => Promise<void>;
  /** Renders the buttons under the submit button. */
  renderLinks?: (getEmail: () => string) => ReactNode;
}

export function CredentialsForm({
  purpose,
  onSubmit,
  renderLinks,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const isSignUp = purpose === 'signUp';
  const { control, handleSubmit, setFocus, getValues } = useSchemaForm(
    isSignUp ? signUpSchema : signInSchema,
    { email: '', password: '' },
  );
  const action = useAction(({ email, password }: Credentials) => onSubmit(email, password), {
    errorDisplay: 'inline',
  });
  const submitForm = handleSubmit(action.run);

  return (
    <AuthFormScreen title={t(`auth.${purpose}.title`)} message={t(`auth.${purpose}.message`)}>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        hint={
          isSignUp ? t('auth.signUp.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined
        }
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={action.error} />
      <Button
        label={t(`auth.${purpose}.action`)}
        isLoading={action.isPending}
        onPress={submitForm}
      />
      {renderLinks?.(() => getValues('email'))}
    </AuthFormScreen>
  );
}
