import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors, useTheme, type ColorName, type Tone } from '../theme';
import { Icon, type IconType } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

interface BadgeProps {
  label: string;
  /** A tone, or a colour pair for a badge on a feature card. */
  tone?: Tone | { foreground: ColorName; background: ColorName };
  icon?: IconType;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = typeof tone === 'string' ? toneColors[tone] : tone;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.count, { backgroundColor: colors.alert }]}>
      <Text variant="caption" weight="semibold" color="onAlert" maxFontSizeMultiplier={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface IconLabelProps {
  icon: IconType;
  label: string;
  color?: ColorName;
}

/** A small icon with a caption, such as "90 min". */
export function IconLabel({ icon, label, color = 'textSecondary' }: IconLabelProps): ReactNode {
  return (
    <Row gap="xs" style={styles.label}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
