import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, toneColors, useTheme, type Tone } from '../theme';
import { CountBadge } from './Badge';
import { Icon, type IconType } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconType;
  accessibilityLabel: string;
  onPress: () => void;
  /** `circle` for headers and rows, `square` beside a footer's Button, `plain` inside a field. */
  shape?: 'circle' | 'square' | 'plain';
  tone?: Tone;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  shape = 'circle',
  tone,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const toneColor = tone && toneColors[tone];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        shape === 'square' && styles.square,
        shape !== 'plain' && {
          borderWidth: 1,
          backgroundColor: colors[toneColor?.background ?? 'card'],
          borderColor: colors[toneColor?.background ?? 'border'],
        },
      ]}
    >
      <Icon icon={icon} color={toneColor?.foreground} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
  badge: { position: 'absolute', top: -4, right: -4 },
});
