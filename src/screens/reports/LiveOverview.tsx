import {
  getTestAvailability,
  SECOND_MS,
  type Test,
  type TestAvailability,
} from '@lamplight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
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

interface StatusProps {
  test: Test;
  availability: TestAvailability;
}

function StatusCard({ test, availability, children }: PropsWithChildren<StatusProps>): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const time = formatInlineDateTime(availability === 'upcoming' ? test.opensAt : test.closesAt);
  return (
    <Card variant="feature">
      <Row>
        <Badge
          label={t(`reports.live.${availability}.badge`)}
          tone={
            availability === 'open'
              ? 'primary'
              : { foreground: 'onFeature', background: 'featureFill' }
          }
        />
      </Row>
      <Column gap="xs">
        <Text variant="heading" color="onFeature">
          {t(`reports.live.${availability}.title`, { time })}
        </Text>
        <Text variant="bodySmall" color="onFeatureSecondary">
          {t(`reports.live.${availability}.message`)}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

function ParticipationCard({ test, availability }: StatusProps): ReactNode {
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
          <StatusCard test={test} availability={availability}>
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
  const availability = getTestAvailability(test, useServerTime(CLOCK_INTERVAL_MS));
  return (
    <ScrollContent>
      {availability === 'upcoming' ? (
        <StatusCard test={test} availability={availability} />
      ) : (
        <ParticipationCard test={test} availability={availability} />
      )}
      <TestDetails test={test} />
    </ScrollContent>
  );
}
