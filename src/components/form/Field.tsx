import type { ReactNode } from 'react';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, type IconType } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface FieldProps {
  label: string;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
}

/** The label and the hint or error around any control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" weight="medium" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface FieldButtonProps {
  label: string;
  valueText: string;
  isPlaceholder?: boolean;
  hasError?: boolean;
  icon: IconType;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  valueText,
  isPlaceholder,
  hasError,
  icon,
  onPress,
}: FieldButtonProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Touchable
      accessibilityLabel={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.box, styles.button, hasError && styles.invalid]}
    >
      <Text color={isPlaceholder ? 'textSecondary' : 'text'} numberOfLines={1} fill>
        {valueText}
      </Text>
      <Icon icon={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { paddingRight: spacing.md },
  focused: { borderColor: colors.selected },
  invalid: { borderColor: colors.error },
}));
