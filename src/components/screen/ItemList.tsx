import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLoadedData, type LoadState } from '../../hooks/loadState';
import { spacing } from '../../theme';
import type { EmptyStateProps } from '../EmptyState';
import { Column } from '../Layout';
import { RowSkeleton } from '../Skeleton';
import { StateView } from '../StateView';
import { ListCell } from './ListCell';
import { useBottomPadding } from './screenInsets';

interface ItemListProps<Item> {
  state: LoadState<readonly Item[]>;
  /** Rows are recycled, so a row must not keep state of its own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Lets rows of different layouts be recycled separately. */
  getItemType?: (item: Item) => string;
  /** Null shows nothing for an empty list, when the header has the only rows. */
  empty: EmptyStateProps | null;
  skeleton?: ReactNode;
  /** Shows the other states as one row, for a list that has little room. */
  isCompact?: boolean;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Follows the rows or the empty state, unless `hasMore` is set. */
  footer?: ReactNode;
  hasMore?: boolean;
  loadMore?: () => void;
}

/** A Screen's virtualized body, with every load state. Accepts a spread PagedState. */
export function ItemList<Item extends { id: string }>({
  state,
  renderItem,
  getItemType,
  empty,
  skeleton,
  isCompact,
  header,
  footer,
  hasMore,
  loadMore,
}: ItemListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={getLoadedData(state) ?? []}
      CellRendererComponent={ListCell}
      keyExtractor={item => item.id}
      getItemType={getItemType}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
      ListEmptyComponent={
        empty === null && state.status === 'content' ? null : (
          <StateView
            state={state}
            skeleton={skeleton}
            isCompact={isCompact}
            empty={empty ?? undefined}
          >
            {() => null}
          </StateView>
        )
      }
      ListFooterComponent={hasMore ? <RowSkeleton /> : <>{footer}</>}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
