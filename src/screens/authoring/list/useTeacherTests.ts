import { getTestAvailability, type Test, type TestDraft } from '@lamplight/domain';
import { useEffect } from 'react';
import { getLoadedData, type LoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { usePagedSubscription, type PagedState } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';
import { useDraftList } from '../useDrafts';

export const TEST_GROUPS = ['drafts', 'open', 'upcoming', 'results'] as const;
export type TestGroup = (typeof TEST_GROUPS)[number];
export type TestFilter = TestGroup | 'all';

export type TestListItem =
  | { type: 'heading'; id: string; group: TestGroup }
  | { type: 'draft'; id: string; draft: TestDraft }
  | { type: Exclude<TestGroup, 'drafts'>; id: string; test: Test };

interface TeacherTests extends PagedState<TestListItem> {
  /** Absent for a group that has not loaded completely. */
  counts: Partial<Record<TestGroup, number>>;
}

function getTestGroup(test: Test, currentTime: number): Exclude<TestGroup, 'drafts'> {
  const availability = getTestAvailability(test, currentTime);
  return availability === 'closed' ? 'results' : availability;
}

function groupItems(
  tests: Test[],
  drafts: TestDraft[],
  currentTime: number,
): Record<TestGroup, TestListItem[]> {
  const items = tests.map(test => ({ type: getTestGroup(test, currentTime), id: test.id, test }));
  const listGroup = (group: TestGroup): typeof items => items.filter(item => item.type === group);
  return {
    open: listGroup('open').reverse(),
    drafts: drafts.map(draft => ({ type: 'draft', id: `draft-${draft.id}`, draft })),
    upcoming: listGroup('upcoming').sort(
      (first, second) => first.test.opensAt - second.test.opensAt,
    ),
    results: listGroup('results'),
  };
}

/** Offline, the drafts that the device holds are listed although the tests cannot load. */
function toListState(
  sources: LoadState<unknown>[],
  items: TestListItem[],
): LoadState<TestListItem[]> {
  const pendingState = sources.find(state => state.status !== 'content');
  const canList =
    pendingState === undefined || (pendingState.status === 'offline' && items.length > 0);
  return canList ? { status: 'content', data: items } : pendingState;
}

export function useTeacherTests(filter: TestFilter): TeacherTests {
  const { tests } = useServices();
  const { batchIds } = useProfile();
  const draftPage = useDraftList();
  const testPage = usePagedSubscription(['batchTests', batchIds], maxCount =>
    tests.subscribeToBatchTests(batchIds, maxCount),
  );
  const loadedTests = getLoadedData(testPage.state) ?? [];
  const currentTime = useServerTimeAt(loadedTests.flatMap(test => [test.opensAt, test.closesAt]));
  const groups = groupItems(loadedTests, getLoadedData(draftPage.state) ?? [], currentTime);

  // The tests come by closing time, so the open and upcoming ones are complete at the first result.
  const mayHaveMoreUnclosed = testPage.hasMore && groups.results.length === 0;
  useEffect(() => {
    if (mayHaveMoreUnclosed) {
      testPage.loadMore();
    }
  }, [mayHaveMoreUnclosed, testPage]);

  const items =
    filter === 'all'
      ? TEST_GROUPS.filter(group => groups[group].length > 0).flatMap((group): TestListItem[] => [
          { type: 'heading', id: `heading-${group}`, group },
          ...groups[group],
        ])
      : groups[filter];
  const page = filter === 'drafts' ? draftPage : testPage;

  return {
    state: toListState(filter === 'all' ? [draftPage.state, testPage.state] : [page.state], items),
    hasMore: page.hasMore && filter !== 'open' && filter !== 'upcoming',
    loadMore: page.loadMore,
    counts: {
      open: groups.open.length,
      upcoming: groups.upcoming.length,
      drafts: draftPage.hasMore ? undefined : groups.drafts.length,
    },
  };
}
