import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const GRADIENT_HEIGHT = 300;

export function HeaderGradient(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  if (colorScheme === 'dark') {
    return null;
  }
  return (
    <View aria-hidden style={styles.gradient}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.gradientStart} />
            <Stop offset={0.4} stopColor={colors.gradientMiddle} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
