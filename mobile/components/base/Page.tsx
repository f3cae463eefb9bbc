import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useIsWide } from '@/hooks/useIsWide';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { usePane } from '@/navigation/panes';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { FreshnessLine } from './FreshnessLine';
import { AboveKeyboard, FormScroll } from './keyboard';
import { Stack } from './Layout';
import type { QueryResult } from './States';
import { TitleCard, type TitleCardProps } from './TitleCard';
import { baseText } from './words';

/** The part of a `routePages` hook's result that fetches further rows. */
export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  paging?: Paging;
  /** No gap between rows, for rows that together draw one card. */
  joined?: boolean;
  /** How many to draw at first, where ten tall ones would fill many screens. */
  firstCount?: number;
  /** Below the last row. */
  after?: ReactNode;
}

interface PageProps<Item> extends TitleCardProps {
  /** The page's main query. It brings pull-to-refresh and the "last updated" line. */
  query?: QueryResult;
  /** What a pull does, when that is more than asking the query again. */
  onRefresh?: () => unknown;
  /** Rows that are drawn as they scroll into view, below `children`. */
  list?: ListProps<Item>;
  /** When it changes, as with the month shown, the page starts again from its top. */
  scrollKey?: string;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ShowMore({ paging }: { paging?: Paging }): ReactElement | null {
  const text = useText(baseText);
  if (!paging?.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={text.showMore}
      needsNetwork
      loading={paging.isFetching}
      onPress={paging.fetchNextPage}
    />
  );
}

/** A list draws all its rows again whenever it adds one. This skips them until the screen changes. */
const ListRow = memo(function ListRow({
  rowAt,
  index,
}: {
  rowAt: (index: number) => ReactNode;
  index: number;
}): ReactNode {
  return rowAt(index);
});

function useRefreshControl(
  refresh: (() => unknown) | undefined,
): ScrollViewProps['refreshControl'] {
  const isOnline = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  async function onRefresh(): Promise<void> {
    if (!isOnline) return;
    setRefreshing(true);
    await Promise.allSettled([refresh?.()]);
    setRefreshing(false);
  }
  return (
    refresh && <RefreshControl enabled={isOnline} refreshing={isRefreshing} onRefresh={onRefresh} />
  );
}

/** A list tells of its end only once. Told during another read, this fetches when that is over. */
function useEndReached(rowCount = 0, paging: Paging | undefined): () => void {
  const reachedAt = useRef<number>(undefined);
  function fetchIfDue(): void {
    if (reachedAt.current !== rowCount) return;
    if (!paging?.hasNextPage || paging.isFetching || paging.isError) return;
    reachedAt.current = undefined;
    paging.fetchNextPage();
  }
  useEffect(fetchIfDue);
  return () => {
    reachedAt.current = rowCount;
    fetchIfDue();
  };
}

export function Page<Item>({
  query,
  onRefresh,
  list,
  scrollKey,
  footer,
  children,
  ...header
}: PageProps<Item>): ReactElement {
  const { space, pageWidth } = useTheme();
  const isWide = useIsWide();
  const { side } = usePane();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);
  const onEndReached = useEndReached(list?.items.length, list?.paging);
  const [hasScrolled, setScrolled] = useState(false);

  // The tab bar already keeps clear of the home bar.
  const bottom = space.lg + (navigation.getState()?.type === 'tab' ? 0 : insets.bottom);
  const column: ViewStyle = {
    width: '100%',
    maxWidth: pageWidth,
    alignSelf: 'center',
    paddingLeft: side === 'detail' ? space.xs : space.lg,
    paddingRight: space.lg,
  };
  const gap = list?.joined ? 0 : space.md;
  const scrolling: ScrollViewProps = {
    // A page of plain text must scroll by keyboard too.
    tabIndex: 0,
    // On a tall window the footer follows the form.
    style: isWide && Boolean(footer) && { flexGrow: 0 },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: useRefreshControl(onRefresh ?? query?.refetch),
    contentContainerStyle: [
      column,
      { gap, paddingTop: space.sm, paddingBottom: footer ? space.sm : bottom },
    ],
  };
  function rowAt(index: number): ReactNode {
    const item = list?.items[index];
    return item !== undefined && list?.renderItem(item, index);
  }
  const body = (
    <>
      <FreshnessLine query={query} />
      {children}
    </>
  );

  return (
    <View role="main" style={{ flex: 1 }}>
      {!isWide && <Backdrop />}
      <View style={[column, { paddingTop: insets.top + space.md, paddingBottom: space.xs }]}>
        <TitleCard {...header} />
      </View>
      {list ? (
        <FlatList
          key={scrollKey}
          {...scrolling}
          renderScrollComponent={(props) => <FormScroll {...props} />}
          data={list.items}
          keyExtractor={list.keyOf}
          renderItem={({ index }) => <ListRow rowAt={rowAt} index={index} />}
          initialNumToRender={list.firstCount ?? 10}
          // The default keeps 21 screens of rows drawn, which holds a slow phone up for seconds.
          // Until it is scrolled, one screen ahead is enough.
          windowSize={hasScrolled ? 5 : 3}
          onScroll={() => setScrolled(true)}
          // A screen ahead. The default waits for the last two pixels.
          onEndReachedThreshold={1}
          onEndReached={onEndReached}
          ListHeaderComponent={<Stack style={{ marginBottom: space.md - gap }}>{body}</Stack>}
          ListFooterComponent={
            <>
              <ShowMore paging={list.paging} />
              {list.after}
            </>
          }
        />
      ) : (
        <FormScroll key={scrollKey} {...scrolling}>
          {body}
        </FormScroll>
      )}
      {Boolean(footer) && (
        <AboveKeyboard
          style={[column, { gap: space.sm, paddingTop: space.sm, paddingBottom: bottom }]}
        >
          {footer}
        </AboveKeyboard>
      )}
    </View>
  );
}
