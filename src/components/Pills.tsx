import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconType;
  onPress: () => void;
}

export function Pill({
  label,
  isSelected = false,
  role = 'radio',
  icon,
  onPress,
}: PillProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PillGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `scroll` is one line that extends through the screen's gutter. `wrap` suits forms and cards. */
  layout?: 'scroll' | 'wrap';
  /** Extra pills after the options. */
  children?: ReactNode;
}

export function PillGroup<Value extends string | number>({
  options,
  value,
  onChange,
  layout = 'scroll',
  children,
}: PillGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const pills = (
    <>
      {options.map(option => (
        <Pill
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </>
  );

  return layout === 'wrap' ? (
    <View style={[styles.pills, styles.wrapped]}>{pills}</View>
  ) : (
    <PillRow>{pills}</PillRow>
  );
}

/** One scrolling line of Pills, which extends through the screen's gutter. */
export function PillRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.pills}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  pills: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
}));
