import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Screen, ScrollContent, StatRow } from '../../../components';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptActions } from '../../../store/attempts/attemptActions';
import { formatShortDuration } from '../common/formatShortDuration';
import { RunnerHeader, type RunnerProps } from './RunnerHeader';

/** Shown between two sections, so that a tap meant for the old question cannot answer a new one. */
export function SectionTransition({ attempt, section }: RunnerProps): ReactNode {
  const { t } = useTranslation();
  const actions = useUserInstance(createAttemptActions);
  const sectionNumber = section.index + 1;

  return (
    <Screen
      hasGradient={false}
      offlineMessage={t('tests.runner.offline')}
      header={<RunnerHeader attempt={attempt} section={section} />}
    >
      <ScrollContent>
        <EmptyState
          icon={Layers}
          title={t('tests.section.startedTitle', { title: section.title })}
          message={t('tests.section.startedMessage')}
          action={{
            label: t('tests.section.open', { sectionNumber }),
            icon: ChevronRight,
            onPress: () => actions.openQuestion(attempt.testId, section.startIndex),
          }}
        />
        <Card>
          <StatRow
            stats={[
              {
                label: t('tests.instructions.questions'),
                value: `${section.startIndex + 1}–${section.endIndex}`,
              },
              {
                label: t('tests.instructions.duration'),
                value: formatShortDuration(t, section.endsAt - section.startsAt),
              },
            ]}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
