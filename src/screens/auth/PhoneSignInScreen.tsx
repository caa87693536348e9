import { callableContracts, hasErrorCode } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Column,
  ErrorNotice,
  FormTextField,
  Logo,
  Screen,
  ScrollContent,
  Text,
} from '../../components';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppScope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AuthScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { LanguagePills } from '../settings/LanguagePills';

export function PhoneSignInScreen({ navigation }: AuthScreenProps<'PhoneSignIn'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { callFunction } = useServices();
  const { control, handleSubmit } = useSchemaForm(callableContracts.requestCode.requestSchema, {
    phone: '',
  });

  const sendCode = useAction(
    async ({ phone }: { phone: string }) => {
      try {
        await callFunction('requestCode', { phone });
      } catch (error) {
        // The code that was sent moments ago is still valid.
        if (!hasErrorCode(error, 'code_resend_too_soon')) {
          throw error;
        }
      }
      navigation.navigate('VerifyCode', { phone });
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = handleSubmit(sendCode.run);

  return (
    <Screen offlineMessage={t('auth.offline')}>
      <ScrollContent>
        <Column gap="lg" fill style={styles.content}>
          <Logo />
          <Column gap="none" style={styles.introduction}>
            <Text variant="display" role="heading">
              {t('common.appName')}
            </Text>
            <Text color="textSecondary">{t('auth.tagline')}</Text>
          </Column>
          <FormTextField
            control={control}
            name="phone"
            label={t('auth.phone.label')}
            placeholder="98765 43210"
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
            leading={
              <View style={styles.countryCode}>
                <Text weight="medium">+91</Text>
              </View>
            }
          />
          <ErrorNotice error={sendCode.error} />
          <Button
            label={t('auth.phone.sendCode')}
            isLoading={sendCode.isPending}
            onPress={submitForm}
          />
          <Button
            variant="secondary"
            label={t('auth.phone.useEmail')}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
        </Column>
        <Column align="center">
          <LanguagePills />
          <Text variant="caption" color="textSecondary" align="center">
            {t('auth.privacyNote')}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: spacing.sm, paddingTop: 48 },
  introduction: { maxWidth: 300, marginBottom: spacing.xxl },
  countryCode: {
    paddingRight: spacing.md,
    marginRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
