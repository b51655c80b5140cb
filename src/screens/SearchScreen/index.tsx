import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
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
import { SearchFrame } from './components/SearchFrame';
import { activeFilters, type FilterKind } from './filters';
import { useResults } from './hooks/useResults';
import { useSearchRequest } from './hooks/useSearchRequest';
import { useSpan } from './hooks/useSpan';
import { DateSheet } from './sections/DateSheet';
import { EmotionSheet } from './sections/EmotionSheet';
import { FilterBar } from './sections/FilterBar';
import { JumpSheet } from './sections/JumpSheet';
import { NoResults } from './sections/NoResults';
import { ResultList } from './sections/ResultList';
import { ResultSummary } from './sections/ResultSummary';
import { TagSheet } from './sections/TagSheet';

type SheetName = FilterKind | 'jump';

export function SearchScreen(props: ScreenProps<'Search'>): ReactNode {
  const { request, tags, change, jumpTo } = useSearchRequest(props);
  const { query } = request;
  const { pages, summary } = useResults(request);
  const span = useSpan(query);
  const { colors } = useTheme();
  const today = useToday();
  const hasLargeText = useTextScale() > LARGE_TEXT;
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const hasFailed = pages.isLoadingError || pages.isRefetchError;
  const refusal = pages.error instanceof RuleError ? pages.error.message : null;
  const answer = hasFailed ? undefined : pages.data?.pages[0];
  const hasResults = pages.data?.pages.some(page => page.entries.length > 0);

  function open(name: SheetName): void {
    Keyboard.dismiss();
    setSheet(name);
  }
  const onClose = (): void => setSheet(null);
  const filterSheet = { filters: query, onChange: change, onClose };
  const jumpChip = span && (
    <Chip
      icon="calendar-arrow-right"
      label="Jump to"
      disabled={!hasResults}
      onPress={() => open('jump')}
    />
  );

  return (
    <SearchFrame>
      <Header
        title="Search"
        subtitle="Your whole history"
        icon="text-box-search"
      >
        {!hasLargeText && jumpChip}
      </Header>
      <View style={styles.field}>
        <SearchField
          label="Search entries"
          value={query.text}
          error={refusal}
          onChangeText={text => change({ text })}
        />
      </View>
      <FilterBar
        active={activeFilters(query, tags, today)}
        offersClear={hasResults !== false}
        onOpen={open}
        onChange={change}
      >
        {hasLargeText && jumpChip}
      </FilterBar>

      {answer && (hasResults || span) && <ResultSummary summary={summary} />}
      {answer && hasResults ? (
        <ResultList pages={pages} answer={answer} />
      ) : (
        <ScreenBody>
          {pages.isPending && (
            <ActivityIndicator aria-label="Loading" color={colors.accent} />
          )}
          {hasFailed && !refusal && <LoadFailed query={pages} />}
          {answer && (
            <NoResults
              text={answer.query.text}
              filters={activeFilters(answer.query, tags, today)}
              onChange={change}
            />
          )}
        </ScreenBody>
      )}

      {sheet === 'emotion' && <EmotionSheet {...filterSheet} />}
      {sheet === 'tag' && <TagSheet {...filterSheet} tagCount={tags.length} />}
      {sheet === 'date' && <DateSheet {...filterSheet} />}
      {sheet === 'jump' && span && (
        <JumpSheet span={span} onJump={jumpTo} onClose={onClose} />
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
