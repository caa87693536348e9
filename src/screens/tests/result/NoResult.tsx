import { getTestAvailability, type Attempt, type Test } from '@lamplight/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '../../../components';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { useProfile } from '../../../hooks/useUserScope';

/** The action that leads a student to the test. Other roles have none. */
function useOpenTestAction(testId: string): EmptyStateProps['action'] {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  if (useProfile().role !== 'student') {
    return undefined;
  }
  return {
    label: t('tests.result.openTest'),
    onPress: () => navigation.replace('TestInstructions', { testId }),
  };
}

export function MissingAttempt({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const isStudent = useProfile().role === 'student';
  const openTestAction = useOpenTestAction(test.id);
  const isClosed = getTestAvailability(test, useServerTimeAt([test.closesAt])) === 'closed';

  if (!isClosed) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('tests.result.notStarted')}
        message={t('tests.result.scoreLater')}
        action={openTestAction}
      />
    );
  }
  if (!isStudent) {
    return (
      <EmptyState
        icon={CalendarX}
        title={t('tests.missed.otherTitle')}
        message={t('tests.missed.otherMessage')}
      />
    );
  }
  const isRanked = test.rankedAt !== null;
  const practiceAction = {
    label: t('tests.missed.action'),
    icon: Repeat,
    onPress: () => navigate('Practice', { testIds: [test.id] }),
  };
  return (
    <EmptyState
      icon={CalendarX}
      title={t('tests.missed.title')}
      message={t(isRanked ? 'tests.missed.message' : 'tests.missed.practiceSoon')}
      action={isRanked ? practiceAction : undefined}
    />
  );
}

export function UnfinishedAttempt({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const openTestAction = useOpenTestAction(attempt.testId);
  const isExpired = useServerTimeAt([attempt.deadline]) >= attempt.deadline;

  return isExpired ? (
    <EmptyState
      icon={AlarmClock}
      title={t('tests.expired.title')}
      message={t('tests.result.scoreSoon')}
    />
  ) : (
    <EmptyState
      icon={Timer}
      title={t('tests.list.phases.active')}
      message={t('tests.result.scoreLater')}
      action={openTestAction}
    />
  );
}
