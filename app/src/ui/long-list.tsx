import {
  memo,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  DataProvider,
  LayoutProvider,
  RecyclerListView,
  type Dimension,
  type RecyclerListViewProps,
} from 'recyclerlistview';
import type { Read } from '../api';
import { Scrolling } from './text';
import { radius, space, themed } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

/** Where the list has put a row. */
interface Slot extends Dimension {
  index: number;
  onSizeChanged(size: Dimension, index: number): void;
}

function MeasuredRow({ slot, style, children }: ViewProps & { slot: Slot }): ReactNode {
  const view = useRef<ComponentRef<typeof View>>(null);

  function report(height: number): void {
    if (height > 0) slot.onSizeChanged({ width: slot.width, height }, slot.index);
  }

  // A recycled row that keeps its size gets no layout event, and its new slot would keep the guessed height.
  const measure = useEffectEvent(() =>
    view.current?.measure((_x, _y, _width, height) => height !== slot.height && report(height)),
  );
  useEffect(() => void measure(), [slot.index]);

  return (
    <View ref={view} style={style} onLayout={({ nativeEvent }) => report(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const renderItemContainer = (props: ViewProps, slot: object, children?: ReactNode): ReactNode => (
  <MeasuredRow style={props.style} slot={slot as Slot}>
    {children}
  </MeasuredRow>
);

/** Recycling shuffles the rows, and Tab and screen readers go by their order, not by their places. */
function renderContentContainer(props?: ViewProps, children?: ReactNode): ReactNode {
  const rows = (children as ReactElement<Slot>[]).filter(Boolean);
  return <View style={props?.style}>{rows.sort((one, other) => one.props.index - other.props.index)}</View>;
}

interface Row {
  draw: Props<never>['children'];
  item: unknown;
  index: number;
}

const RowContent = memo(({ draw, item, index }: Row) => draw(item as never, index));

/**
 * A screenful of new rows is drawn in slices, between which taps are answered. Meanwhile each place keeps what it showed.
 * Measuring one row moves those below it, which need not be drawn again for that.
 */
const UnhurriedRow = memo(({ draw, item, index, height }: Row & { height: number }) => {
  const row = useMemo(() => ({ draw, item, index }), [draw, item, index]);
  const drawn = useDeferredValue<Row | null>(row, null);
  if (!drawn) return <View aria-busy style={{ height }} />;
  return (
    <Scrolling>
      <RowContent {...(drawn.index === index && drawn.item !== item ? drawn : row)} />
    </Scrolling>
  );
});

// The library draws 1,000 points ahead in a browser, which is three times the rows of a screen.
const DRAW_AHEAD = 300;

/** In a browser the last scroll event comes late. From a screen hidden meanwhile it reads zero, and would blank the list. */
function Scroller({ onScroll, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      tabIndex={0}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

interface Props<Item> {
  items: Item[];
  /** A first guess; rows are measured, so that large text fits. */
  rowHeight: number;
  gap?: keyof typeof space;
  /** Draws the rows as one card, with a line between each two. */
  joined?: boolean;
  read?: Read<unknown> & { loadMore?(): void };
  /** Rows are recycled, so they must keep no state of their own. */
  children(item: Item, index: number): ReactNode;
}

/** Draws only the rows in view. It fills a `fixed` screen. */
export function LongList<Item>({ items, rowHeight, gap = 's', joined, read, children }: Props<Item>): ReactNode {
  const styles = useStyles();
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

  const styleAt = (index: number): ViewProps['style'] =>
    joined ? [styles.joined, index === items.length - 1 ? styles.last : styles.lined] : { paddingBottom: space[gap] };

  // A screen under another measures zero in a browser, which must not count as a new size.
  return (
    <View
      aria-busy={width === 0}
      style={[styles.list, joined && styles.rounded]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && items.length > 0 && (
        <RecyclerListView
          // At another width, every measured height is out of date.
          key={width}
          dataProvider={data}
          layoutProvider={layout}
          externalScrollView={Scroller as unknown as RecyclerListViewProps['externalScrollView']}
          renderAheadOffset={DRAW_AHEAD}
          extendedState={children}
          renderContentContainer={renderContentContainer}
          renderItemContainer={renderItemContainer}
          rowRenderer={(_, item: Item, index) => (
            <View style={[{ width }, styleAt(index)]}>
              <UnhurriedRow draw={children} item={item} index={index} height={rowHeight} />
            </View>
          )}
          // The list tells of its end only once, and a busy read would not listen.
          onEndReached={read?.isFetching ? undefined : read?.loadMore}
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

const useStyles = themed((colours) => ({
  list: { flex: 1, minHeight: 1 },
  rounded: { borderRadius: radius.card, overflow: 'hidden' },
  joined: { backgroundColor: colours.card },
  lined: { borderBottomWidth: 1, borderBottomColor: colours.line },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
