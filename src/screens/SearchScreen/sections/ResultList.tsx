import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { space } from '@/theme';
import { parseKeywords } from '@/utils/search/keywords';
import { DayHeading } from '../components/DayHeading';
import { ListCell } from '../components/ListCell';
import { useListItems } from '../hooks/useListItems';
import { useListReset } from '../hooks/useListReset';
import { usePaging } from '../hooks/usePaging';
import type { ResultPage, Pages } from '../hooks/useResults';
import type { ListItem } from '../listItems';

/** How many screens from either end the next page is asked for. */
const READ_AHEAD = 2;

/** A screenful is drawn in one pass, where the default is two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const keyOf = ({ key }: ListItem): string => key;
const kindOf = ({ kind }: ListItem): string => kind;

interface Props {
  pages: Pages;
  firstPage: ResultPage;
  onJumpToNewest: () => void;
}

export function ResultList({
  pages,
  firstPage,
  onJumpToNewest,
}: Props): ReactNode {
  const list = useRef<FlashListRef<ListItem>>(null);
  // Pressing the Search tab returns to the newest, which the list may not hold.
  const scroller = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(scroller, () => ({
    scrollToTop: pages.hasPreviousPage
      ? onJumpToNewest
      : () => list.current?.scrollToTop({ animated: true }),
  }));
  useScrollToTop(scroller);

  const { text } = firstPage.query;
  const { key, onScroll } = useListReset(firstPage);
  const paging = usePaging(pages);
  const items = useListItems(pages);
  const keywords = useMemo(() => parseKeywords(text), [text]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      switch (item.kind) {
        case 'top':
          return <View style={styles.top} />;
        case 'day':
          return <DayHeading date={item.date} />;
        case 'entry':
          return (
            <View style={styles.row}>
              <EntryRow entry={item.entry} keywords={keywords} />
            </View>
          );
      }
    },
    [keywords],
  );

  return (
    <>
      <FlashList
        key={key}
        ref={list}
        testID="results"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        CellRendererComponent={ListCell}
        overrideProps={FIRST_DRAW}
        onScroll={onScroll}
        {...paging}
        onStartReachedThreshold={READ_AHEAD}
        onEndReachedThreshold={READ_AHEAD}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      />
      {pages.isError && (
        <Button
          kind="text"
          icon="refresh"
          label="Couldn't load more. Try again"
          onPress={
            pages.isFetchNextPageError
              ? pages.fetchNextPage
              : pages.fetchPreviousPage
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  top: { height: 2 },
  row: { paddingBottom: space.sm },
});
