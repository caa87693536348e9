import {
  findOwnRowIndex,
  LEADERBOARD_ROW_COUNT,
  toOverallRow,
  type Leaderboard,
  type StudentRank,
} from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components';
import { LeaderboardCard } from '../../components/performance/LeaderboardCard';
import { useMainNavigation } from '../../hooks/useMainNavigation';

const PREVIEW_ROW_COUNT = 4;

interface LeaderboardPreviewProps {
  leaderboard: Leaderboard;
  studentId?: string;
  studentRank?: StudentRank | null;
}

/** The first rows of the overall leaderboard, and the student's own. */
export function LeaderboardPreview({
  leaderboard,
  studentId,
  studentRank,
}: LeaderboardPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const topRows = leaderboard.rows.slice(0, PREVIEW_ROW_COUNT);
  if (topRows.length === 0) {
    return null;
  }
  const ownRow = toOverallRow(studentRank);
  const rows = ownRow && findOwnRowIndex(topRows, ownRow) < 0 ? [...topRows, ownRow] : topRows;

  return (
    <>
      <SectionHeader
        title={t('performance.leaderboard.title')}
        action={{
          label: t('performance.leaderboard.top', { total: LEADERBOARD_ROW_COUNT }),
          onPress: () => navigate('Leaderboard', { batchId: leaderboard.id, studentId }),
        }}
      />
      <LeaderboardCard rows={rows} highlightedIndex={findOwnRowIndex(rows, ownRow)} />
    </>
  );
}
