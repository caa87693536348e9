import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardSkeleton,
  IconButton,
  ItemList,
  PillGroup,
  Screen,
  TabHeader,
  type EmptyStateProps,
} from '../../components';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useUserScope';
import { InProgressCard, OpenTestCard } from './list/TestCards';
import type { TestItem } from './list/testItems';
import { DoneTestRow, UntakenTestRow, UpcomingTestRow } from './list/TestRows';
import { useTestHistory } from './list/useTestHistory';
import { useTestItems } from './list/useTestItems';

const FILTERS = ['all', 'open', 'upcoming', 'done'] as const;
type Filter = (typeof FILTERS)[number];

const FILTER_BY_KIND: Record<TestItem['kind'], Filter> = {
  inProgress: 'open',
  open: 'open',
  upcoming: 'upcoming',
  done: 'done',
  missed: 'done',
  beforeEnrolment: 'done',
};

function filterItems(items: TestItem[], filter: Filter): TestItem[] {
  return items.filter(item => filter === 'all' || FILTER_BY_KIND[item.kind] === filter);
}

function renderItem(item: TestItem): ReactElement {
  switch (item.kind) {
    case 'inProgress':
      return <InProgressCard key={item.id} item={item} />;
    case 'open':
      return <OpenTestCard test={item.test} />;
    case 'upcoming':
      return <UpcomingTestRow test={item.test} />;
    case 'missed':
    case 'beforeEnrolment':
      return <UntakenTestRow test={item.test} reason={item.kind} />;
    case 'done':
      return <DoneTestRow attempt={item.attempt} test={item.test} />;
  }
}

export function StudentTestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const [filter, setFilter] = useState<Filter>('all');
  const history = useTestHistory();
  const { state, localItems } = useTestItems(history.state);
  const { batchIds } = useProfile();
  const items = getLoadedData(state) ?? [];
  const isPaged = filter === 'all' || filter === 'done';

  function getFilterLabel(value: Filter): string {
    const label = t(`tests.list.filters.${value}`);
    const itemCount = filterItems(items, value).filter(
      ({ kind }) => kind !== 'beforeEnrolment',
    ).length;
    if (value === 'all' || itemCount === 0) {
      return label;
    }
    return `${label} ${itemCount}${value === 'done' && history.hasMore ? '+' : ''}`;
  }

  function getEmptyState(): EmptyStateProps {
    if (batchIds.length === 0) {
      return {
        icon: ClipboardList,
        title: t('home.unenrolled.title'),
        message: t('home.unenrolled.message'),
      };
    }
    // With no tests at all, a hint to try another filter would lead nowhere.
    const emptyFilter = items.length === 0 ? 'all' : filter;
    return {
      icon: ClipboardList,
      title: t(`tests.list.empty.${emptyFilter}.title`),
      message: t(`tests.list.empty.${emptyFilter}.message`),
      action:
        emptyFilter === 'all'
          ? { label: t('tests.list.openMaterial'), onPress: () => navigate('Material') }
          : { label: t('tests.list.showAll'), onPress: () => setFilter('all') },
    };
  }

  return (
    <Screen
      offlineMessage={t('tests.list.offline')}
      header={
        <>
          <TabHeader
            title={t('common.tabs.Tests')}
            actions={
              <IconButton
                icon={ChartLine}
                accessibilityLabel={t('home.performance')}
                onPress={() => navigate('Performance')}
              />
            }
          />
          <PillGroup
            options={FILTERS.map(value => ({ value, label: getFilterLabel(value) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <ItemList
        key={filter}
        state={mapLoadState(state, () => filterItems(items, filter))}
        hasMore={isPaged && history.hasMore}
        loadMore={isPaged ? history.loadMore : undefined}
        header={state.status !== 'content' && localItems.length > 0 && localItems.map(renderItem)}
        renderItem={renderItem}
        getItemType={item => item.kind}
        skeleton={<CardSkeleton count={3} />}
        empty={getEmptyState()}
      />
    </Screen>
  );
}
