import { formatScore, type LeaderboardRow } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Row, Text } from '..';
import { useProfile } from '../../hooks/useUserScope';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const AVATAR_SIZE = 34;
const RANK_WIDTH = 24;

export interface LeaderboardRowProps {
  row: LeaderboardRow;
  /** The row of the student whose performance is shown. */
  isHighlighted: boolean;
}

interface RowLabels {
  name: string;
  testCountLabel: string | null;
  accessibilityLabel: string;
}

function getRowName(t: TFunction, { name }: LeaderboardRow, isViewer: boolean): string {
  if (name === null) {
    return t('performance.leaderboard.formerStudent');
  }
  return isViewer ? t('performance.leaderboard.ownName', { name }) : name;
}

export function useRowLabels({ row, isHighlighted }: LeaderboardRowProps): RowLabels {
  const { t } = useTranslation();
  const { role } = useProfile();
  const name = getRowName(t, row, isHighlighted && role === 'student');
  const testCountLabel =
    row.testCount === undefined ? null : t('performance.testCount', { count: row.testCount });
  const summary = t('performance.leaderboard.rowLabel', {
    rank: row.rank,
    name,
    score: formatScore(row.score),
    count: row.score,
  });
  return {
    name,
    testCountLabel,
    accessibilityLabel: testCountLabel === null ? summary : `${summary}, ${testCountLabel}`,
  };
}

export function LeaderboardRowView(props: LeaderboardRowProps): ReactNode {
  const styles = useStyles();
  const { name, testCountLabel, accessibilityLabel } = useRowLabels(props);
  const { row, isHighlighted } = props;

  return (
    <Row
      accessible
      role="group"
      aria-label={accessibilityLabel}
      gap="md"
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <Text variant="label" style={styles.rank}>
        {row.rank}
      </Text>
      <Avatar name={row.name ?? '?'} size={AVATAR_SIZE} />
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {testCountLabel !== null && (
          <Text variant="caption" color="textSecondary">
            {testCountLabel}
          </Text>
        )}
      </Column>
      <Text variant="label">{formatScore(row.score)}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: sizes.control, padding: spacing.sm, borderRadius: radii.control },
  highlighted: { backgroundColor: colors.accentTint },
  rank: { minWidth: RANK_WIDTH },
}));
