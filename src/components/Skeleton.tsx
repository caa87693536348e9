import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { RowContainer } from './ListRow';

const SHIMMER_DURATION_MS = 800;

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height = 14,
  width = '100%',
  radius = radii.control,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: SHIMMER_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}

/** Announces its skeleton children to screen readers as one loading indicator. */
export function LoadingRegion({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: spacing.md }}
    >
      {children}
    </View>
  );
}

/** In the shape of `count` ListRows. */
export function RowSkeleton({ count = 1 }: { count?: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <RowContainer key={index}>
      <Row gap="md" fill style={{ paddingVertical: spacing.md }}>
        <Skeleton height={44} width={44} radius={radii.pill} />
        <Column gap="sm" fill>
          <Skeleton width="70%" />
          <Skeleton width="45%" height={10} />
        </Column>
      </Row>
    </RowContainer>
  ));
}

/** In the shape of `count` cards with a badge, a title and a button. */
export function CardSkeleton({ count = 1 }: { count?: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Skeleton width={72} height={22} />
      <Skeleton width="75%" height={18} />
      <Skeleton width="50%" height={12} />
      <Skeleton height={44} />
    </Card>
  ));
}

/** In the shape of a form: a label above each field. */
export function FormSkeleton({ fieldHeights }: { fieldHeights: number[] }): ReactNode {
  return fieldHeights.map((height, index) => (
    <Column key={index} gap="sm">
      <Skeleton width={96} />
      <Skeleton height={height} />
    </Column>
  ));
}
