import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors, useTheme } from '../theme';

export function Logo({ size = 88 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Rect width={88} height={88} rx={24} fill={colors.feature} />
        <Path
          d="M44 12C44 12 31 28 31 37a13 13 0 0 0 26 0C57 28 44 12 44 12Z"
          fill={brandColors.gold}
        />
        <Path d="M42 31h4v5h5v4h-5v5h-4v-5h-5v-4h5Z" fill={colors.feature} />
        <Path d="M18 54h52c0 11-11 19-26 19S18 65 18 54Z" fill={brandColors.white} />
      </Svg>
    </View>
  );
}
