import { useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Chip } from '@/components/Chip';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { ScreenBody } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useToday';
import { LARGE_TEXT, space, useTextScale } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { RuleError } from '@/utils/errors';
import { isWholeHistory } from '@/utils/search/searchQuery';
import { SearchFrame } from './components/SearchFrame';
import { activeFilters, type FilterKind } from './filters';
import { useHiddenReads } from './hooks/useHiddenReads';
import { useResults } from './hooks/useResults';
import { useSearchRequest } from './hooks/useSearchRequest';
import { ActiveFilters } from './sections/ActiveFilters';
import { DateSheet } from './sections/DateSheet';
import { EmotionSheet } from './sections/EmotionSheet';
import { FilterBar } from './sections/FilterBar';
import { JumpSheet } from './sections/JumpSheet';
import { NoResults } from './sections/NoResults';
import { ResultList } from './sections/ResultList';
import { ResultSummary } from './sections/ResultSummary';
import { TagSheet } from './sections/TagSheet';

type SheetName = FilterKind | 'jump';

/** In a window lower than this, the filters that are on would crowd out the results. */
const SHORT_WINDOW = 700;

export function SearchScreen(props: ScreenProps<'Search'>): ReactNode {
  const { request, tags, change, jumpTo } = useSearchRequest(props);
  const { query } = request;
  const pages = useResults(request);
  useHiddenReads(isWholeHistory(query));
  const { colors } = useTheme();
  const today = useToday();
  const hasLargeText = useTextScale() > LARGE_TEXT;
  const filters = activeFilters(query, tags, today);
  const isCrowded =
    useWindowDimensions().height < SHORT_WINDOW && filters.length > 0;
  const isCompact = isCrowded || hasLargeText;
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const hasFailed = pages.isLoadingError || pages.isRefetchError;
  const refusal = pages.error instanceof RuleError ? pages.error.message : null;
  const firstPage = hasFailed ? undefined : pages.data?.pages[0];
  const hasResults = pages.data?.pages.some(page => page.entries.length > 0);
  const isJournalEmpty =
    !hasResults && !!firstPage && isWholeHistory(firstPage.query);

  // A write can remove every result from here back, and leave newer ones.
  if (hasResults === false && pages.hasPreviousPage && !pages.isFetching) {
    jumpTo(null);
  }

  function open(name: SheetName): void {
    Keyboard.dismiss();
    setSheet(name);
  }
  const onClose = (): void => setSheet(null);
  const filterSheet = { filters: query, onChange: change, onClose };
  const jumpChip = !isJournalEmpty && (
    <Chip
      icon="calendar-arrow-right"
      label="Jump to"
      disabled={!hasResults || hasFailed}
      onPress={() => open('jump')}
    />
  );
  const summary = firstPage && !isJournalEmpty && (
    <ResultSummary query={firstPage.query} inHeader={isCrowded} />
  );

  return (
    <SearchFrame>
      <Header
        title="Search"
        subtitle="Your whole history"
        icon="text-box-search"
      >
        {!isCompact && jumpChip}
        {isCrowded && summary}
      </Header>
      <View style={styles.field}>
        <SearchField
          label="Search entries"
          value={query.text}
          error={refusal}
          onChangeText={text => change({ text })}
        />
      </View>
      <FilterBar onOpen={open}>{isCompact && jumpChip}</FilterBar>
      {filters.length > 0 && (
        <ActiveFilters
          filters={filters}
          inOneRow={isCompact}
          offersClear={hasResults !== false}
          onChange={change}
        />
      )}
      {!isCrowded && summary}

      {firstPage && hasResults ? (
        <ResultList
          pages={pages}
          firstPage={firstPage}
          onJumpToNewest={() => jumpTo(null)}
        />
      ) : (
        <ScreenBody>
          {pages.isPending && (
            <ActivityIndicator aria-label="Loading" color={colors.accent} />
          )}
          {hasFailed && !refusal && <LoadFailed query={pages} />}
          {firstPage && (
            <NoResults
              text={firstPage.query.text}
              filters={activeFilters(firstPage.query, tags, today)}
              onChange={change}
            />
          )}
        </ScreenBody>
      )}

      {sheet === 'emotion' && <EmotionSheet {...filterSheet} />}
      {sheet === 'tag' && <TagSheet {...filterSheet} />}
      {sheet === 'date' && <DateSheet {...filterSheet} />}
      {sheet === 'jump' && firstPage && (
        <JumpSheet query={firstPage.query} onJump={jumpTo} onClose={onClose} />
      )}
    </SearchFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
