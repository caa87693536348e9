import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconType } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

interface VideoMessageProps {
  /** Defaults to an activity indicator. */
  icon?: IconType;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Covers the picture of a VideoFrame with its state. */
export function VideoMessage({ icon, title, message, action }: VideoMessageProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column
      gap="sm"
      align="center"
      justify="center"
      aria-live="polite"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      {icon ? (
        <Icon icon={icon} size={28} color="primary" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      )}
      <Column gap="none">
        <Text variant="label" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="onFeatureSecondary" align="center" numberOfLines={2}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: { paddingHorizontal: spacing.xl, backgroundColor: colors.feature },
}));
