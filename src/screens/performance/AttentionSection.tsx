import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader, StateView } from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import type { StudentFilter } from '../../services/firebase/performance';
import { getEmptyState, StudentRow } from './StudentRow';

const PREVIEW_ROW_COUNT = 3;

/** The students who most need attention under `filter`. */
export function AttentionSection(params: { batchId: string; filter: StudentFilter }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { performance } = useServices();
  const { batchId, filter } = params;
  // The extra row tells whether there are more.
  const state = useSubscription([batchId, filter], () =>
    performance.subscribeToBatchRanks(batchId, filter, PREVIEW_ROW_COUNT + 1),
  );
  const hasMore = (getLoadedData(state)?.length ?? 0) > PREVIEW_ROW_COUNT;

  return (
    <>
      <SectionHeader
        title={t(`performance.batch.filters.${filter}`)}
        action={
          hasMore
            ? { label: t('common.seeAll'), onPress: () => navigate('BatchStudents', params) }
            : undefined
        }
      />
      <RowGroup>
        <StateView isCompact state={state} empty={getEmptyState(t, filter)}>
          {students =>
            students
              .slice(0, PREVIEW_ROW_COUNT)
              .map(student => <StudentRow key={student.id} student={student} filter={filter} />)
          }
        </StateView>
      </RowGroup>
    </>
  );
}
