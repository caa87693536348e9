import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  RowSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
} from '../../../components';
import { getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { useAttempt, useTest } from '../common/useTestAttempt';
import { AttemptResult } from './AttemptResult';
import { MissingAttempt, UnfinishedAttempt } from './NoResult';

export function ResultScreen({ route, navigation }: ScreenProps<'Result'>): ReactNode {
  const { t } = useTranslation();
  const { testId, studentId } = route.params;
  const { role, batchIds, wardBatchIds } = useProfile();
  const attemptState = useAttempt(testId, studentId);
  // A parent cannot read the test after the ward has left its batch, so an attempt never needs it.
  const testState = useTest(testId);
  const attempt = getLoadedData(attemptState);
  const test = getLoadedData(testState) ?? null;

  const canReview = role !== 'parent' && !!attempt && attempt.status !== 'in_progress';
  const hasLeaderboard =
    test !== null &&
    test.rankedAt !== null &&
    [...batchIds, ...wardBatchIds].includes(test.batchId);

  function renderResult(): ReactNode {
    if (!attempt) {
      return <StateView state={testState}>{data => <MissingAttempt test={data} />}</StateView>;
    }
    return attempt.status === 'in_progress' ? (
      <UnfinishedAttempt attempt={attempt} />
    ) : (
      <AttemptResult attempt={attempt} test={test} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={attempt?.testTitle ?? test?.title ?? t('tests.result.title')}
          subtitle={role === 'student' ? undefined : attempt?.studentName}
        />
      }
      footer={
        (hasLeaderboard || canReview) && (
          <>
            {hasLeaderboard && (
              <Button
                fill
                variant="secondary"
                icon={Trophy}
                style={styles.leaderboardButton}
                label={t('tests.result.leaderboard')}
                onPress={() =>
                  navigation.navigate('Leaderboard', { batchId: test.batchId, testId, studentId })
                }
              />
            )}
            {canReview && (
              <Button
                fill
                label={t('tests.result.review')}
                onPress={() => navigation.navigate('Review', { testId, studentId })}
              />
            )}
          </>
        )
      }
    >
      <ScrollContent>
        <StateView
          state={mapLoadState(attemptState, data => ({ attempt: data }))}
          skeleton={
            <>
              <Skeleton height={224} radius={radii.feature} />
              <RowSkeleton count={3} />
            </>
          }
        >
          {renderResult}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}

// The label is one word, so with large text the other button has to wrap.
const styles = StyleSheet.create({ leaderboardButton: { flexShrink: 0 } });
