import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { GroupSlice } from '../groups/Group';
import { useContentPadding } from '../screen/Screen';
import { usePullToRefresh } from './usePullToRefresh';

export interface PagedListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** A Row or a Cell. */
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** One inset group of any length, of which only the rows in view are mounted. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const { items, renderRow } = props;
  return (
    <FlashList
      {...usePullToRefresh(props.onRefresh)}
      tabIndex={0}
      data={items}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => (
        <GroupSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item)}
        </GroupSlice>
      )}
      ListHeaderComponent={
        <View gap="sm" paddingBottom="md">
          {props.header}
        </View>
      }
      ListFooterComponent={
        <View gap="sm" paddingTop="md">
          {props.footer}
        </View>
      }
      onEndReached={props.onEndReached}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}
