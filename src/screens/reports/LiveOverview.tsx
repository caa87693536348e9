import { SECOND_MS, type Test } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  Divider,
  ProgressBar,
  Row,
  ScrollContent,
  Skeleton,
  StateView,
  StatRow,
  Text,
} from '../../components';
import { combineLoadStates } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useBatches } from '../../hooks/useBatches';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import { useSubscription } from '../../hooks/useSubscription';
import { radii } from '../../theme';
import { TestDetails } from './TestDetails';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

type Phase = 'upcoming' | 'open' | 'ranking';

function getPhase({ status, opensAt, closesAt }: Test, serverTime: number): Phase {
  if (status !== 'published' || serverTime >= closesAt) {
    return 'ranking';
  }
  return serverTime < opensAt ? 'upcoming' : 'open';
}

function StatusCard({
  test,
  phase,
  children,
}: {
  test: Test;
  phase: Phase;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const time = formatInlineDateTime(phase === 'upcoming' ? test.opensAt : test.closesAt);
  return (
    <Card variant="feature">
      <Row>
        <Badge
          label={t(`reports.live.${phase}.badge`)}
          tone={
            phase === 'open' ? 'primary' : { foreground: 'onFeature', background: 'featureFill' }
          }
        />
      </Row>
      <Column gap="xs">
        <Text variant="heading" color="onFeature">
          {t(`reports.live.${phase}.title`, { time })}
        </Text>
        <Text variant="bodySmall" color="onFeatureSecondary">
          {t(`reports.live.${phase}.message`)}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

function ParticipationCard({ test, phase }: { test: Test; phase: Phase }): ReactNode {
  const { t } = useTranslation();
  const { testReports } = useServices();
  const state = combineLoadStates({
    counts: useSubscription([test.id], () => testReports.subscribeToAttemptCounts(test)),
    batches: useBatches([test.batchId]),
  });

  return (
    <StateView state={state} isCompact skeleton={<Skeleton height={230} radius={radii.feature} />}>
      {({ counts: { startedCount, submittedCount }, batches }) => {
        // A student who has left the batch keeps their attempt.
        const studentCount = Math.max(batches[0]?.studentCount ?? 0, startedCount);
        return (
          <StatusCard test={test} phase={phase}>
            <Divider color="featureFill" />
            <StatRow
              isOnFeature
              stats={[
                { label: t('reports.live.started'), value: `${startedCount}/${studentCount}` },
                {
                  label: t('reports.statuses.in_progress'),
                  value: `${startedCount - submittedCount}`,
                },
                { label: t('reports.statuses.submitted'), value: `${submittedCount}` },
              ]}
            />
            <ProgressBar
              fraction={submittedCount / Math.max(studentCount, 1)}
              trackColor="featureFill"
              accessibilityLabel={t('reports.live.progress', { submittedCount, studentCount })}
            />
          </StatusCard>
        );
      }}
    </StateView>
  );
}

/** The overview until the first ranking. */
export function LiveOverview({ test }: { test: Test }): ReactNode {
  const phase = getPhase(test, useServerTime(CLOCK_INTERVAL_MS));
  return (
    <ScrollContent>
      {phase === 'upcoming' ? (
        <StatusCard test={test} phase={phase} />
      ) : (
        <ParticipationCard test={test} phase={phase} />
      )}
      <TestDetails test={test} />
    </ScrollContent>
  );
}
