import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, PillGroup, Screen, ScreenHeader } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useBatches } from '../../hooks/useBatches';
import { usePagedSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/types';
import { getEmptyState, StudentRow } from './batchStudents';

const FILTERS = ['slipping', 'missing', 'all'] as const;

export function BatchStudentsScreen({ route }: ScreenProps<'BatchStudents'>): ReactNode {
  const { t } = useTranslation();
  const { performance } = useServices();
  const { batchId } = route.params;
  const [filter, setFilter] = useState(route.params.filter);
  const batch = getLoadedData(useBatches([batchId]))?.[0];
  const students = usePagedSubscription([batchId, filter], maxCount =>
    performance.subscribeToBatchRanks(batchId, filter, maxCount),
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('performance.batch.students')} subtitle={batch?.name} />
          <PillGroup
            options={FILTERS.map(value => ({
              value,
              label: t(`performance.batch.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ItemList
        {...students}
        empty={getEmptyState(t, filter)}
        renderItem={student => <StudentRow student={student} filter={filter} />}
      />
    </Screen>
  );
}
