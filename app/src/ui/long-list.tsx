import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataProvider, LayoutProvider, RecyclerListView } from 'recyclerlistview';
import type { Read } from '../api';
import { space } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props<Item> {
  items: Item[];
  /** A first guess; rows are measured, so that large text fits. */
  rowHeight: number;
  gap?: keyof typeof space;
  read?: Read<unknown> & { loadMore?(): void };
  /** Rows are recycled, so they must keep no state of their own. */
  children(item: Item, index: number): ReactNode;
}

/** Draws only the rows in view. It fills a `fixed` screen, and needs at least one item. */
export function LongList<Item>({ items, rowHeight, gap = 's', read, children }: Props<Item>): ReactNode {
  const [width, setWidth] = useState(0);
  const refreshControl = usePullToRefresh(read);
  const data = useMemo(() => new DataProvider((one, other) => one !== other).cloneWithRows(items), [items]);
  const layout = useMemo(
    () =>
      new LayoutProvider(
        () => 'row',
        (_, size) => Object.assign(size, { width, height: rowHeight }),
      ),
    [width, rowHeight],
  );

  // A screen under another measures zero in a browser, and the list refuses that.
  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && items.length > 0 && (
        <RecyclerListView
          dataProvider={data}
          layoutProvider={layout}
          extendedState={children}
          rowRenderer={(_, item: Item, index) => (
            <View style={{ width, paddingBottom: space[gap] }}>{children(item, index)}</View>
          )}
          onEndReached={read?.loadMore}
          onEndReachedThreshold={rowHeight * 10}
          scrollViewProps={{
            refreshControl,
            keyboardShouldPersistTaps: 'handled',
            showsVerticalScrollIndicator: false,
          }}
          forceNonDeterministicRendering
          suppressBoundedSizeException
          canChangeSize
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, minHeight: 1 } });
