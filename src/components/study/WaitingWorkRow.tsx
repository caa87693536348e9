import type { ReactNode } from 'react';
import { mapLoadState, type LoadState } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import type { InboxSection } from '../../navigation/types';
import { ListRow, type ListRowProps } from '../ListRow';
import { StateView } from '../StateView';

/** The most documents that a Home row reads. A full result shows as "10+". */
export const MAX_WAITING_COUNT = 10;

export function formatWaitingCount(count: number): string {
  return count < MAX_WAITING_COUNT ? String(count) : `${MAX_WAITING_COUNT}+`;
}

interface WaitingWorkRowProps<Item> extends Pick<ListRowProps, 'icon' | 'tone'> {
  /** Oldest first. */
  state: LoadState<Item[]>;
  section: InboxSection;
  emptyTitle: string;
  getText: (count: number, oldestItem: Item) => Pick<ListRowProps, 'title' | 'subtitle'>;
}

/** A row of the teacher's Home that opens a section of the Inbox. */
export function WaitingWorkRow<Item>({
  state,
  section,
  emptyTitle,
  getText,
  icon,
  tone,
}: WaitingWorkRowProps<Item>): ReactNode {
  const { navigate } = useMainNavigation();
  const rowState = mapLoadState(state, items =>
    items[0] === undefined
      ? { title: emptyTitle, tone: 'neutral' as const }
      : { ...getText(items.length, items[0]), tone },
  );

  return (
    <StateView state={rowState} isCompact>
      {rowProps => (
        <ListRow
          {...rowProps}
          icon={icon}
          onPress={() => navigate('Tabs', { screen: 'Inbox', params: { section } })}
        />
      )}
    </StateView>
  );
}
