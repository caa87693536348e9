import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, PillGroup, Screen, ScreenHeader } from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { usePagedSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/types';
import { getEmptyState, StudentRow } from './StudentRow';
import { useBatchName } from './useBatchName';

const FILTERS = ['all', 'slipping', 'missing'] as const;

export function BatchStudentsScreen({ route }: ScreenProps<'BatchStudents'>): ReactNode {
  const { t } = useTranslation();
  const { performance } = useServices();
  const { batchId } = route.params;
  const [filter, setFilter] = useState(route.params.filter);
  const batchName = useBatchName(batchId);
  const students = usePagedSubscription([batchId, filter], maxCount =>
    performance.subscribeToBatchRanks(batchId, filter, maxCount),
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('performance.batch.students')} subtitle={batchName} />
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
