import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SearchQuery } from '@/types/search';
import { NO_FILTERS } from '@/utils/search/searchQuery';
import type { ActiveFilter } from '../filters';

interface Props {
  text: string;
  filters: ActiveFilter[];
  onChange: (changes: Partial<SearchQuery>) => void;
}

function describeFilters(filters: ActiveFilter[]): string {
  const names = filters.map(({ label }) => label).join(' · ');
  return `${filters.length === 1 ? 'This filter is' : 'These filters are'} on: ${names}`;
}

export function NoResults({ text, filters, onChange }: Props): ReactNode {
  const navigation = useAppNavigation();
  const isFiltered = filters.length > 0;
  const hasText = text.trim() !== '';

  if (!isFiltered && !hasText) {
    return (
      <EmptyState
        icon="text-box-search-outline"
        title="Nothing to search yet"
        help="Every entry you log will be here, to scroll through and search."
      >
        <Button
          icon="plus"
          label="Log a feeling"
          onPress={() => navigation.navigate('Wheel')}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="magnify-close"
      title="No matching entries"
      help={
        isFiltered
          ? describeFilters(filters)
          : 'Try fewer words, or just a part of one.'
      }
    >
      {isFiltered && (
        <Button
          kind="outline"
          label="Clear filters"
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      {hasText && (
        <Button
          kind={isFiltered ? 'text' : 'outline'}
          label="Clear search"
          onPress={() => onChange({ text: '' })}
        />
      )}
    </EmptyState>
  );
}
