import type { PaletteState } from '@lamplight/domain';
import type { ReactNode, RefObject } from 'react';
import { View, type LayoutChangeEvent, type ScrollView, type ViewStyle } from 'react-native';
import { Row, Text, Touchable } from '../../../components';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
  type Colors,
} from '../../../theme';

const LEADING_ROW_COUNT = 3;

/** States differ in shape and outline as well as in colour. */
export interface PaletteAppearance {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
  isRound?: boolean;
  hasDot?: boolean;
}

export const PALETTE_APPEARANCES: Record<PaletteState, PaletteAppearance> = {
  answered: { background: 'success', foreground: 'onTone' },
  notAnswered: { background: 'errorTint', foreground: 'error', border: 'error' },
  flagged: { background: 'flagged', foreground: 'onTone', isRound: true },
  answeredFlagged: { background: 'flagged', foreground: 'onTone', isRound: true, hasDot: true },
  notVisited: { background: 'fill', foreground: 'textSecondary' },
};

function getShapeStyle(colors: Colors, appearance: PaletteAppearance, radius: number): ViewStyle {
  return {
    backgroundColor: colors[appearance.background],
    borderColor: colors[appearance.border ?? appearance.background],
    borderRadius: appearance.isRound ? radii.pill : radius,
  };
}

export interface PaletteEntry {
  appearance: PaletteAppearance;
  label: string;
}

export function PaletteLegend({ entries }: { entries: PaletteEntry[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {entries.map(({ appearance, label }) => (
        <Row key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, getShapeStyle(colors, appearance, spacing.xs)]}>
            {appearance.hasDot && <View style={[styles.dot, styles.swatchDot]} />}
          </View>
          <Text variant="caption" fill>
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

export interface PaletteGridProps {
  /** One for each question from `startIndex` on. `label` is read by screen readers. */
  entries: PaletteEntry[];
  startIndex: number;
  currentIndex: number;
  onSelect: (questionIndex: number) => void;
  /** The enclosing scroll view, which the grid scrolls to the current question. */
  scrollRef: RefObject<ScrollView | null>;
}

export function PaletteGrid({
  entries,
  startIndex,
  currentIndex,
  onSelect,
  scrollRef,
}: PaletteGridProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  function scrollToCell({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(layout.y - LEADING_ROW_COUNT * layout.height, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <View style={styles.grid}>
      {entries.map(({ appearance, label }, offset) => {
        const questionIndex = startIndex + offset;
        const isCurrent = questionIndex === currentIndex;
        return (
          <Touchable
            key={questionIndex}
            accessibilityLabel={label}
            onPress={() => onSelect(questionIndex)}
            onLayout={isCurrent ? scrollToCell : undefined}
            style={[
              styles.cell,
              isCurrent && styles.currentCell,
              appearance.isRound && styles.roundCell,
            ]}
          >
            <View style={[styles.shape, getShapeStyle(colors, appearance, radii.control)]}>
              <Text variant="label" color={appearance.foreground}>
                {questionIndex + 1}
              </Text>
              {appearance.hasDot && <View style={styles.dot} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendEntry: { width: '50%', paddingRight: spacing.sm },
  swatch: { width: 18, height: 18, borderWidth: 1 },
  dot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
  swatchDot: { width: 11, height: 11, borderWidth: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: {
    width: '20%',
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.transparent,
  },
  currentCell: { borderColor: colors.selected },
  roundCell: { borderRadius: radii.pill },
  shape: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
}));
