import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, shadows, spacing, type SpacingName } from '../theme';
import { Touchable } from './Touchable';

type PressProps =
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined };

type CardProps = PressProps & {
  /** Text on a `feature` card uses the `onFeature` colours. */
  variant?: 'plain' | 'outlined' | 'tinted' | 'feature';
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  variant = 'plain',
  gap = 'md',
  style,
  children,
  ...pressProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], { gap: spacing[gap] }, style];

  if (pressProps.onPress) {
    return (
      <Touchable {...pressProps} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  plain: { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.card },
  outlined: { backgroundColor: colors.card, borderColor: colors.selected },
  tinted: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  feature: {
    backgroundColor: colors.feature,
    borderColor: colors.feature,
    borderRadius: radii.feature,
  },
}));
