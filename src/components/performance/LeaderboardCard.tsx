import type { LeaderboardRow } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '..';
import { spacing } from '../../theme';
import { LeaderboardRowView } from './LeaderboardRowView';

interface LeaderboardCardProps {
  rows: readonly LeaderboardRow[];
  highlightedIndex: number;
}

export function LeaderboardCard({ rows, highlightedIndex }: LeaderboardCardProps): ReactNode {
  return (
    <Card gap="none" style={styles.card}>
      {rows.map((row, index) => (
        <LeaderboardRowView key={index} row={row} isHighlighted={index === highlightedIndex} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
