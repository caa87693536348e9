import { DAY_MS, getIndiaDayStart, HOUR_MS, type Assignment } from '@lamplight/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StateView } from '../../components';
import { mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useServerTime } from '../../hooks/useServerTime';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { submissionSender } from '../../store/outbox/studySenders';
import { useHasNewPages } from './useDraftPages';
import { useDueLabel } from './useDueLabel';

const OVERDUE_WINDOW_MS = 3 * DAY_MS;
const MAX_READ_COUNT = 6;
const MAX_ROW_COUNT = 2;

function DueRow({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { dueLabel, isOverdue } = useDueLabel(assignment);
  const isQueued = useOutboxItems(submissionSender, assignment.id).length > 0;
  const hasUnsentPages = useHasNewPages(assignment.id) || isQueued;
  return (
    <ListRow
      icon={NotebookPen}
      tone="flagged"
      title={assignment.title}
      subtitle={hasUnsentPages ? `${dueLabel}\n${t('assignments.pagesNotSent')}` : dueLabel}
      subtitleColor={isOverdue ? 'error' : undefined}
      onPress={() => navigate('Assignment', { assignmentId: assignment.id })}
    />
  );
}

export function DueAssignmentRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { assignments } = useServices();
  const { id, batchIds } = useProfile();
  const minDueAt = getIndiaDayStart(useServerTime(HOUR_MS)) - OVERDUE_WINDOW_MS;
  const state = useSubscription(['dueAssignments', id, batchIds, minDueAt], () =>
    assignments.subscribeToStudentAssignments(id, { batchIds, minDueAt }, MAX_READ_COUNT),
  );
  const summaryState = mapLoadState(state, items => ({
    pendingItems: items.filter(item => item.submission === null).slice(0, MAX_ROW_COUNT),
    isTruncated: items.length === MAX_READ_COUNT,
  }));

  return (
    <StateView state={summaryState} isCompact>
      {({ pendingItems, isTruncated }) =>
        pendingItems.length > 0 ? (
          pendingItems.map(item => <DueRow key={item.id} assignment={item} />)
        ) : (
          <ListRow
            icon={NotebookPen}
            tone="neutral"
            title={t(isTruncated ? 'assignments.seeAll' : 'assignments.noneDue')}
            onPress={() => navigate('Assignments')}
          />
        )
      }
    </StateView>
  );
}
