import { useEffect, type ReactNode } from 'react';
import { Screen } from '../../../components';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { useUserInstance } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import { getActiveSection, type LocalAttempt } from '../../../store/attempts/localAttempt';
import { useLocalAttempt } from '../common/useLocalAttempt';
import { useRedirect } from '../common/useRedirect';
import { ActiveRunner } from './ActiveRunner';
import { LockedRunner } from './LockedRunner';

function Runner({ attempt }: { attempt: LocalAttempt }): ReactNode {
  const serverTime = useServerTimeAt(attempt.sections.map(section => section.endsAt));
  const section = getActiveSection(attempt, serverTime);

  if (serverTime >= attempt.deadline) {
    return <LockedRunner attempt={attempt} section={section} reason="expired" />;
  }
  if (attempt.status !== 'active') {
    return <LockedRunner attempt={attempt} section={section} reason={attempt.status} />;
  }
  return <ActiveRunner attempt={attempt} section={section} />;
}

export function RunnerScreen({ route }: ScreenProps<'TestRunner'>): ReactNode {
  const { testId } = route.params;
  const store = useUserInstance(createAttemptStore);
  const attempt = useLocalAttempt(testId);

  useRedirect(attempt === undefined, 'Result', testId);
  useEffect(() => {
    store.setState({ openTestId: testId });
    return () => {
      store.setState({ openTestId: null });
    };
  }, [store, testId]);

  return attempt ? <Runner attempt={attempt} /> : <Screen hasGradient={false}>{null}</Screen>;
}
