import { formatScore, type LeaderboardRow } from '@lamplight/domain';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Column, Icon, Row, Text } from '..';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useRowLabels, type LeaderboardRowProps } from './LeaderboardRowView';

export const PODIUM_ROW_COUNT = 3;
/** The first row is drawn in the middle. */
const DISPLAY_ORDER = [1, 0, 2];
const FIRST_STEP_HEIGHT = 76;
const STEP_HEIGHT_DECREMENT = 16;
const AVATAR_SIZE = 56;

/** The height follows the rank, so that tied students have the same height. */
function PodiumStep(props: LeaderboardRowProps): ReactNode {
  const styles = useStyles();
  const { name, testCountLabel, accessibilityLabel } = useRowLabels(props);
  const { row, isHighlighted } = props;
  const isFirst = row.rank === 1;
  const minHeight = FIRST_STEP_HEIGHT - (row.rank - 1) * STEP_HEIGHT_DECREMENT;

  return (
    <Column accessible role="group" aria-label={accessibilityLabel} gap="xs" style={styles.column}>
      {isFirst && <Icon icon={Crown} color="primary" />}
      <View style={[styles.ring, isHighlighted && styles.highlightedRing]}>
        <Avatar name={row.name ?? '?'} size={AVATAR_SIZE} />
      </View>
      <Column gap="none" align="center">
        <Text
          variant="label"
          color={isHighlighted ? 'primary' : 'onFeature'}
          align="center"
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text variant="heading" color="onFeature">
          {formatScore(row.score)}
        </Text>
        {testCountLabel !== null && (
          <Text variant="caption" color="onFeatureSecondary">
            {testCountLabel}
          </Text>
        )}
      </Column>
      <View style={[styles.step, isFirst && styles.firstStep, { minHeight }]}>
        <Text variant="title" color={isFirst ? 'onPrimary' : 'onFeature'}>
          {row.rank}
        </Text>
      </View>
    </Column>
  );
}

interface PodiumProps {
  rows: readonly LeaderboardRow[];
  highlightedIndex: number;
}

export function Podium({ rows, highlightedIndex }: PodiumProps): ReactNode {
  const styles = useStyles();
  return (
    <Card variant="feature" style={styles.card}>
      <Row align="flex-end" justify="center">
        {DISPLAY_ORDER.map(index => {
          const row = rows[index];
          return (
            row && <PodiumStep key={index} row={row} isHighlighted={index === highlightedIndex} />
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: 0, borderBottomWidth: 0 },
  column: { flex: 1, maxWidth: '34%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.transparent },
  highlightedRing: { borderColor: colors.primary },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.featureFill,
  },
  firstStep: { backgroundColor: colors.primary },
}));
