import { hasErrorCode, passwordResetSchema } from '@lamplight/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorNotice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAppScope } from '../../hooks/useAppScope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AuthScreenProps } from '../../navigation/types';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './credentialFields';

export function PasswordResetScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useTranslation();
  const { services, settingsStore } = useAppScope();
  const { control, handleSubmit } = useSchemaForm(passwordResetSchema, route.params);
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  const sendLink = useAction(
    async ({ email }: { email: string }) => {
      try {
        await services.auth.sendPasswordReset(email, settingsStore.getState().language);
      } catch (error) {
        // An unknown address gets the same answer, so the form does not reveal who has an account.
        if (!hasErrorCode(error, 'credentials_invalid')) {
          throw error;
        }
      }
      setRecipientEmail(email);
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = handleSubmit(sendLink.run);

  return (
    <AuthFormScreen title={t('auth.reset.title')} message={t('auth.reset.message')}>
      {recipientEmail === null ? (
        <>
          <EmailField
            control={control}
            name="email"
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
          <ErrorNotice error={sendLink.error} />
          <Button
            label={t('auth.reset.action')}
            isLoading={sendLink.isPending}
            onPress={submitForm}
          />
        </>
      ) : (
        <EmptyState
          icon={MailCheck}
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipientEmail })}
          action={{ label: t('auth.reset.backToSignIn'), onPress: navigation.goBack }}
        />
      )}
    </AuthFormScreen>
  );
}
