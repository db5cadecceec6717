import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  startTransition,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { LIST_PROPS } from './Screen';

const FIRST_SCREEN_ROW_COUNT = LIST_PROPS.initialNumToRender;
/** With a stable `renderItem`, only cells whose items changed render again. FlatList's types lack the prop. */
const MEMOIZED_CELLS: object = { strictMode: true };

interface RecyclingListProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  items: readonly Item[];
  /** The list returns to its top when this changes. */
  scrollKey: string;
}

function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/** `items`, except that those below the first screen keep their previous values until it has painted. */
function useFirstScreenPriority<Item>(items: readonly Item[]): readonly Item[] {
  const [paintedItems, setPaintedItems] = useState(items);
  const isComplete = items === paintedItems || items.length <= FIRST_SCREEN_ROW_COUNT;

  useEffect(() => {
    if (isComplete) return;
    const frameId = requestAnimationFrame(() => startTransition(() => setPaintedItems(items)));
    return () => cancelAnimationFrame(frameId);
  }, [isComplete, items]);

  return useMemo(
    () =>
      isComplete
        ? items
        : items.map((item, index) => (index < FIRST_SCREEN_ROW_COUNT ? item : (paintedItems[index] ?? item))),
    [isComplete, items, paintedItems],
  );
}

/**
 * A tab's list, for items that a keystroke replaces. Rows are keyed by index, so that new items update
 * the mounted rows.
 */
export const RecyclingList = memo(function RecyclingList<Item>({
  items,
  scrollKey,
  ...props
}: RecyclingListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const isScrolled = useRef(false);
  useScrollToTop(listRef);

  const data = useFirstScreenPriority(items);

  useLayoutEffect(() => {
    if (isScrolled.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  return (
    <FlatList
      {...LIST_PROPS}
      {...MEMOIZED_CELLS}
      {...props}
      ref={listRef}
      data={data}
      keyExtractor={getIndexKey}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
      }}
    />
  );
}) as <Item>(props: RecyclingListProps<Item>) => ReactNode;
