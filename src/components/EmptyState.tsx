import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Circle, Icon, type IconType } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const ILLUSTRATION_COLORS = {
  primary: { halo: 'accentTint', disc: 'primary', icon: 'onPrimary' },
  success: { halo: 'successTint', disc: 'success', icon: 'onTone' },
  error: { halo: 'errorTint', disc: 'error', icon: 'onTone' },
} as const;

export interface EmptyStateProps {
  icon: IconType;
  title: string;
  message: string;
  tone?: keyof typeof ILLUSTRATION_COLORS;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactNode {
  const colors = ILLUSTRATION_COLORS[tone];
  return (
    <Card gap="lg" style={styles.card}>
      <Circle size={132} color={colors.halo}>
        <Circle size={88} color={colors.disc}>
          <Icon icon={icon} size={40} color={colors.icon} />
        </Circle>
      </Circle>
      <Column gap="xs">
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="strong" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl },
});
