import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorName } from '../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'primary' },
  strong: { background: 'selected', foreground: 'onSelected', border: 'selected' },
  secondary: { background: 'card', foreground: 'text', border: 'border' },
  danger: { background: 'alert', foreground: 'onAlert', border: 'alert' },
  dangerTint: { background: 'errorTint', foreground: 'error', border: 'errorTint' },
  text: { background: 'transparent', foreground: 'accent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  icon?: IconType;
  trailingIcon?: IconType;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  fill = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANT_COLORS[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        (isCompact || isText) && styles.compact,
        isText && styles.text,
        fill && styles.fill,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={foreground} />
      )}
      <Text
        variant={isCompact || isText ? 'label' : 'subheading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  text: { paddingHorizontal: 0 },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
