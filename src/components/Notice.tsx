import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../i18n/translateError';
import { radii, spacing, toneColors, useTheme, type Tone } from '../theme';
import { Button } from './Button';
import { Icon, type IconType } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Exclude<Tone, 'alert' | 'primary'>;
  icon?: IconType;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const isError = tone === 'error';

  return (
    <Row
      gap="md"
      align="flex-start"
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'assertive' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} color={foreground} />
      <Column gap="xs" align="flex-start" fill>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="bodySmall">{message}</Text>
        {action && <Button variant="secondary" isCompact {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return error && <Notice tone="error" message={translateError(t, error)} />;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  action: { marginTop: spacing.xs },
});
