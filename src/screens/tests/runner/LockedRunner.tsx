import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  EmptyState,
  Notice,
  Screen,
  ScrollContent,
  type EmptyStateProps,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useAppScope';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptSync } from '../../../store/attempts/attemptSync';
import { countUnsyncedAnswers } from '../../../store/attempts/localAttempt';
import { showToast } from '../../../store/toastStore';
import { useTheme } from '../../../theme';
import { RunnerHeader, type RunnerProps } from './RunnerHeader';

interface LockedRunnerProps extends RunnerProps {
  reason: 'expired' | 'submitting' | 'inactive';
}

/** Replaces the questions while the student cannot answer on this device. */
export function LockedRunner({ attempt, section, reason }: LockedRunnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const sync = useUserInstance(createAttemptSync);
  const unsyncedCount = countUnsyncedAnswers(attempt);

  const continueAction = useAction(async () => {
    const { replacedAnswerCount: count } = await sync.startAttempt(attempt.testId);
    if (count > 0) {
      showToast(t('tests.takeover.replaced', { count }), 'error');
    }
  });

  function getStateProps(): EmptyStateProps {
    switch (reason) {
      case 'inactive':
        return {
          icon: MonitorSmartphone,
          title: t('tests.takeover.title'),
          message: t('tests.takeover.message'),
          action: {
            label: t('tests.takeover.action'),
            isLoading: continueAction.isPending,
            onPress: continueAction.run,
          },
        };
      case 'expired':
        return {
          icon: AlarmClock,
          title: t('tests.expired.title'),
          message: t(isOnline ? 'tests.expired.message' : 'tests.expired.offline'),
        };
      case 'submitting':
        return isOnline
          ? {
              icon: CloudUpload,
              title: t('tests.submit.sendingTitle'),
              message: t('tests.submit.sendingMessage'),
            }
          : {
              icon: CloudOff,
              title: t('tests.submit.queuedTitle'),
              message: t('tests.submit.queuedMessage'),
            };
    }
  }

  const isWaitingForServer = isOnline && reason !== 'inactive';
  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('common.offline.title')}
      header={<RunnerHeader attempt={attempt} section={section} />}
    >
      <ScrollContent>
        <EmptyState {...getStateProps()} />
        {isWaitingForServer && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        )}
        {!isWaitingForServer && unsyncedCount > 0 && (
          <Notice
            tone="accent"
            icon={CloudOff}
            message={t(`tests.unsynced.${reason}`, { count: unsyncedCount })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
