import {
  calculateOverallPercentage,
  LOW_ATTENDANCE_PERCENTAGE,
  type Batch,
} from '@lamplight/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  PillGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  StateView,
  StatRow,
  wrapInScrollContent,
} from '../../../components';
import { getLoadedData, mapLoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useBatches } from '../../../hooks/useBatches';
import { useFetch } from '../../../hooks/useFetch';
import { useProfile } from '../../../hooks/useUserScope';
import type { ScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { ClassTurnoutList, StudentTotalsList } from './BatchAttendanceLists';

const GROUPINGS = ['students', 'classes'] as const;
const SUMMARY_SKELETON_HEIGHT = 78;

function BatchSummary({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const { attendance } = useServices();
  const state = useFetch(['batchAttendanceSummary', batch.id], () =>
    attendance.fetchBatchSummary(batch.id),
  );
  // The banner and the list already say so.
  if (state.status === 'offline') {
    return null;
  }
  return (
    <StateView
      isCompact
      state={state}
      skeleton={<Skeleton height={SUMMARY_SKELETON_HEIGHT} radius={radii.feature} />}
    >
      {summary => {
        const percentage = calculateOverallPercentage(summary);
        const stats = [
          {
            value: percentage === null ? '—' : `${percentage}%`,
            label: t('classes.attendance.average'),
          },
          { value: String(batch.studentCount), label: t('classes.attendance.students') },
          {
            value: String(summary.lowAttendanceCount),
            label: t('classes.attendance.below', { percentage: LOW_ATTENDANCE_PERCENTAGE }),
          },
        ];
        return (
          <Card variant="feature">
            <StatRow isOnFeature stats={stats} />
          </Card>
        );
      }}
    </StateView>
  );
}

export function BatchAttendanceScreen({ route }: ScreenProps<'BatchAttendance'>): ReactNode {
  const { t } = useTranslation();
  const batchesState = useBatches(useProfile().batchIds);
  const [pickedBatchId, setPickedBatchId] = useState(route.params?.batchId);
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('students');
  const batches = getLoadedData(batchesState) ?? [];
  const selectedBatch = batches.find(({ id }) => id === pickedBatchId) ?? batches[0];
  const List = grouping === 'students' ? StudentTotalsList : ClassTurnoutList;
  const empty = {
    icon: CalendarCheck,
    title: t('classes.attendance.emptyTitle'),
    message: t('classes.attendance.emptyMessage'),
  };

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('classes.attendance.title')}
            subtitle={batches.length === 1 ? selectedBatch?.name : undefined}
          />
          {batches.length > 1 && (
            <PillGroup
              options={batches.map(({ id, name }) => ({ value: id, label: name }))}
              value={selectedBatch?.id ?? null}
              onChange={setPickedBatchId}
            />
          )}
        </>
      }
    >
      <StateView
        state={mapLoadState(batchesState, () => selectedBatch)}
        empty={empty}
        wrapPlaceholder={wrapInScrollContent}
      >
        {batch => (
          <List
            key={batch.id}
            batchId={batch.id}
            empty={empty}
            header={
              <>
                <BatchSummary batch={batch} />
                <PillGroup
                  options={GROUPINGS.map(value => ({
                    value,
                    label: t(`classes.attendance.groupings.${value}`),
                  }))}
                  value={grouping}
                  onChange={setGrouping}
                />
              </>
            }
          />
        )}
      </StateView>
    </Screen>
  );
}
