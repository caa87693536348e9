import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'primary',
  trackColor = 'fill',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.pill },
});
