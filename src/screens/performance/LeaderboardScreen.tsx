import { findOwnRowIndex, formatScore, type LeaderboardRow } from '@lamplight/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  RowGroup,
  RowSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  SelectField,
  Skeleton,
  StateView,
  Text,
} from '../../components';
import { LeaderboardCard } from '../../components/performance/LeaderboardCard';
import { LeaderboardRowView } from '../../components/performance/LeaderboardRowView';
import { Podium, PODIUM_ROW_COUNT } from '../../components/performance/Podium';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { radii } from '../../theme';
import { useBatchName } from './useBatchName';
import { useLeaderboardRows } from './useLeaderboardRows';
import { useLeaderboard } from './usePerformance';

/** No test has an empty ID. */
const OVERALL_OPTION_VALUE = '';

function OwnPosition({
  row,
  isOverall,
}: {
  row: LeaderboardRow | null;
  isOverall: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column fill>
      {row ? (
        <LeaderboardRowView row={row} isHighlighted />
      ) : (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t(
            isOverall ? 'performance.leaderboard.noOverallRank' : 'performance.leaderboard.noRank',
          )}
        </Text>
      )}
    </Column>
  );
}

export function LeaderboardScreen({ route }: ScreenProps<'Leaderboard'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const profile = useProfile();
  const { batchId, studentId = profile.role === 'student' ? profile.id : undefined } = route.params;
  const [testId, setTestId] = useState(route.params.testId);

  const batchName = useBatchName(batchId);
  const leaderboard = getLoadedData(useLeaderboard(batchId));
  const tests = leaderboard?.tests ?? [];
  const test = tests.find(({ id }) => id === testId);
  // A test that was ranked in the last minute is not in `tests` yet.
  const isListed = leaderboard && (testId === undefined || test !== undefined);
  const state = useLeaderboardRows({ batchId, testId, studentId });
  const { rows, ownRow = null } = getLoadedData(state) ?? {};
  const ownIndex = findOwnRowIndex(rows ?? [], ownRow);

  const options = [
    {
      value: OVERALL_OPTION_VALUE,
      label: t('performance.leaderboard.overall'),
      description: t('performance.leaderboard.overallHint'),
    },
    ...tests
      .map(({ id, title, closesAt }) => ({
        value: id,
        label: title,
        description: formatDate(closesAt),
      }))
      .reverse(),
  ];
  const caption = test
    ? t('performance.leaderboard.testCaption', {
        count: test.attemptCount,
        totalMarks: formatScore(test.totalMarks),
      })
    : t('performance.leaderboard.overallCaption', { count: leaderboard?.rankedCount ?? 0 });

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('performance.leaderboard.title')} subtitle={batchName} />
          {isListed && (
            <SelectField
              label={t('performance.leaderboard.choose')}
              isLabelHidden
              options={options}
              value={testId ?? OVERALL_OPTION_VALUE}
              onChange={value => setTestId(value === OVERALL_OPTION_VALUE ? undefined : value)}
            />
          )}
        </>
      }
      footer={
        studentId !== undefined &&
        Boolean(rows?.length) && <OwnPosition row={ownRow} isOverall={testId === undefined} />
      }
    >
      <ScrollContent>
        <StateView
          state={mapLoadState(state, data => data.rows)}
          skeleton={
            <>
              <Skeleton height={240} radius={radii.feature} />
              <RowGroup>
                <RowSkeleton count={5} />
              </RowGroup>
            </>
          }
          empty={{
            icon: Trophy,
            title: t('performance.leaderboard.emptyTitle'),
            message: t('performance.leaderboard.emptyMessage'),
          }}
        >
          {loadedRows => (
            <>
              <Podium rows={loadedRows} highlightedIndex={ownIndex} />
              {loadedRows.length > PODIUM_ROW_COUNT && (
                <LeaderboardCard
                  rows={loadedRows.slice(PODIUM_ROW_COUNT)}
                  highlightedIndex={ownIndex - PODIUM_ROW_COUNT}
                />
              )}
              {isListed && (
                <Text variant="caption" color="textSecondary" align="center">
                  {caption}
                </Text>
              )}
            </>
          )}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
