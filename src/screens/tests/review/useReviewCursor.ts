import { useState } from 'react';
import {
  filterReviewItems,
  listReviewFilters,
  type ReviewFilter,
  type ReviewItem,
} from './reviewItems';

interface ReviewCursor {
  filters: ReviewFilter[];
  filter: ReviewFilter;
  item: ReviewItem;
  isFirst: boolean;
  isLast: boolean;
  selectFilter: (filter: ReviewFilter) => void;
  /** Switches to all questions when the current filter leaves this one out. */
  selectQuestion: (questionIndex: number) => void;
  moveBy: (offset: number) => void;
}

/** The current filter and question. It starts on the wrong answers, when there are any. */
export function useReviewCursor(items: ReviewItem[]): ReviewCursor {
  const filters = listReviewFilters(items);
  const [selection, setSelection] = useState({ filter: filters[0]!, questionIndex: 0 });
  // A regrade, or the release of the key, can empty the selected filter.
  const filter = filters.includes(selection.filter) ? selection.filter : 'all';
  const filteredItems = filterReviewItems(items, filter);
  const findItemIndex = (questionIndex: number): number =>
    filteredItems.findIndex(item => item.questionIndex === questionIndex);
  const itemIndex = Math.max(findItemIndex(selection.questionIndex), 0);

  function selectQuestion(questionIndex: number): void {
    setSelection({ filter: findItemIndex(questionIndex) === -1 ? 'all' : filter, questionIndex });
  }

  return {
    filters,
    filter,
    item: filteredItems[itemIndex]!,
    isFirst: itemIndex === 0,
    isLast: itemIndex === filteredItems.length - 1,
    selectFilter: selectedFilter => setSelection({ filter: selectedFilter, questionIndex: 0 }),
    selectQuestion,
    moveBy(offset) {
      const item = filteredItems[itemIndex + offset];
      if (item) {
        selectQuestion(item.questionIndex);
      }
    },
  };
}
