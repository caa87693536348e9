import {
  formatPhone,
  hasErrorCode,
  OTP_LENGTH,
  OTP_RESEND_INTERVAL_MS,
  SECOND_MS,
} from '@lamplight/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button, ErrorNotice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAppScope } from '../../hooks/useAppScope';
import { useServerTime } from '../../hooks/useServerTime';
import type { AuthScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toastStore';
import { createThemedStyles, radii, spacing, typography, useTheme } from '../../theme';
import { AuthFormScreen } from './AuthFormScreen';

function ResendButton({ phone, onSent }: { phone: string; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { services, serverClock } = useAppScope();
  const [sentAt, setSentAt] = useState(serverClock.getTime);
  const elapsedMs = Math.max(useServerTime(SECOND_MS) - sentAt, 0);
  const seconds = Math.ceil((OTP_RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);

  const resendCode = useAction(async () => {
    await services.callFunction('requestCode', { phone });
    setSentAt(serverClock.getTime());
    onSent();
    showToast(t('auth.code.resent'));
  });

  return (
    <Button
      variant="secondary"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      isDisabled={seconds > 0}
      isLoading={resendCode.isPending}
      onPress={resendCode.run}
    />
  );
}

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>): ReactNode {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { auth, callFunction } = useAppScope().services;
  const [enteredCode, setEnteredCode] = useState('');
  const inputRef = useRef<OtpInputRef>(null);

  function clearCode(): void {
    inputRef.current?.clear();
    setEnteredCode('');
  }

  const verifyCode = useAction(
    async (code: string) => {
      try {
        const { customToken } = await callFunction('verifyCode', { phone, code });
        await auth.signInWithToken(customToken);
      } catch (error) {
        // Sending the same wrong code again would use up another try.
        if (hasErrorCode(error, 'code_incorrect')) {
          clearCode();
        }
        throw error;
      }
    },
    { errorDisplay: 'inline' },
  );

  return (
    <AuthFormScreen
      title={t('auth.code.title')}
      message={t('auth.code.message', { phone: formatPhone(phone) })}
    >
      <OtpInput
        ref={inputRef}
        numberOfDigits={OTP_LENGTH}
        focusColor={colors.selected}
        onTextChange={setEnteredCode}
        onFilled={verifyCode.run}
        textInputProps={{ 'aria-label': t('auth.code.label') }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <ErrorNotice error={verifyCode.error} />
      <Button
        label={t('auth.code.verify')}
        isDisabled={enteredCode.length < OTP_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.run(enteredCode)}
      />
      <ResendButton
        phone={phone}
        onSent={() => {
          clearCode();
          verifyCode.reset();
        }}
      />
    </AuthFormScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 56,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  digit: { ...typography.title, color: colors.text },
}));
