import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, toneColors, useTheme, type ColorName, type Tone } from '../theme';

export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface CircleProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

export function Circle({ size, color, children }: CircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: colors[color],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: IconType;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 44 }: IconCircleProps): ReactNode {
  const { foreground, background } = toneColors[tone];
  return (
    <Circle size={size} color={background}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={foreground} />
    </Circle>
  );
}
