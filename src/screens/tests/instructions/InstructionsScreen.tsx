import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  RowGroup,
  RowSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  StateView,
} from '../../../components';
import { combineLoadStates, getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import { useProfile, useUserInstance } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { createAttemptSync } from '../../../store/attempts/attemptSync';
import { radii } from '../../../theme';
import { useLocalAttempt } from '../common/useLocalAttempt';
import { useRedirect } from '../common/useRedirect';
import { useTest } from '../common/useTestAttempt';
import { StartButton, StartNotice } from './StartControls';
import { TestRules } from './TestRules';
import { TestSummary } from './TestSummary';

export function InstructionsScreen({ route }: ScreenProps<'TestInstructions'>): ReactNode {
  const { t } = useTranslation();
  const { testId } = route.params;
  const { attempts } = useServices();
  const studentId = useProfile().id;
  const sync = useUserInstance(createAttemptSync);
  const [hasStarted, setHasStarted] = useState(false);

  const state = combineLoadStates({
    test: useTest(testId),
    attempt: useFetch(['attempt', testId], () => attempts.fetchAttempt(testId, studentId)),
  });
  const { test, attempt = null } = getLoadedData(state) ?? {};
  const startAction = useAction(async () => {
    await sync.startAttempt(testId);
    setHasStarted(true);
  });

  const hasLocalAttempt = useLocalAttempt(testId) !== undefined;
  useRedirect(hasStarted || hasLocalAttempt, 'TestRunner', testId);

  return (
    <Screen
      offlineMessage={t('tests.list.offline')}
      header={<ScreenHeader title={t('tests.instructions.title')} />}
      footer={test && <StartButton test={test} attempt={attempt} startAction={startAction} />}
    >
      <ScrollContent>
        <StateView
          state={mapLoadState(state, data => data.test)}
          skeleton={
            <>
              <Skeleton height={176} radius={radii.feature} />
              <Skeleton width="45%" height={24} />
              <RowGroup>
                <RowSkeleton count={4} />
              </RowGroup>
            </>
          }
        >
          {loadedTest => (
            <>
              <StartNotice test={loadedTest} attempt={attempt} />
              <TestSummary test={loadedTest} />
              <TestRules test={loadedTest} />
            </>
          )}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}
