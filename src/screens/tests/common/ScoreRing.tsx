import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';

const RING_SIZE = 116;
const STROKE_WIDTH = 10;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_LARGE_VALUE_LENGTH = 3;

interface ScoreRingProps {
  /** From 0 to 1. A negative score draws no arc. */
  fraction: number;
  value: string;
  caption: string;
  accessibilityLabel: string;
}

/** For a feature card. */
export function ScoreRing({
  fraction,
  value,
  caption,
  accessibilityLabel,
}: ScoreRingProps): ReactNode {
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.featureFill} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'display'}
        color="onFeature"
        allowFontScaling={false}
      >
        {value}
      </Text>
      <Text variant="caption" color="onFeatureSecondary" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
