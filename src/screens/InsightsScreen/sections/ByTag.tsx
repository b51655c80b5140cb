import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { hasEnoughEntries } from '@/utils/patterns/breakdown';
import { shortlist } from '@/utils/patterns/shortlist';
import { countOf } from '@/utils/time/format';
import { MixRow } from '../components/FigureRow';
import { LinkButton } from '../components/LinkButton';
import { SectionHeading } from '../components/SectionHeading';
import { AllTagsSheet } from './AllTagsSheet';
import type { PatternSectionProps } from './types';

const MOST_TAGS_IN_CARD = 8;

/** The most used tags' mixes, under the mix of all entries. A sheet has the rest. */
export function ByTag({ patterns, onOpen }: PatternSectionProps): ReactNode {
  const [isListingAll, setListingAll] = useState(false);
  const { all, byTag } = patterns;
  const { items, tieNote } = shortlist(byTag, MOST_TAGS_IN_CARD);
  const lacksBars = items.length === 0 || !items.every(hasEnoughEntries);
  return (
    <>
      <SectionHeading>By tag</SectionHeading>
      <Card style={styles.card}>
        {all.count > 0 && (
          <MixRow
            label="All entries"
            breakdown={all}
            onPress={() => onOpen({})}
          />
        )}
        {items.map(tag => (
          <MixRow
            key={tag.id}
            label={tag.name}
            breakdown={tag}
            onPress={() => onOpen({ tagIds: [tag.id] })}
          />
        ))}
        {tieNote && (
          <Text tone="textSecondary" style={styles.note}>
            {tieNote}
          </Text>
        )}
        {lacksBars && (
          <Text tone="textSecondary" style={styles.note}>
            A tag needs five entries in this period to show its mix.
          </Text>
        )}
        {byTag.length > items.length && (
          <LinkButton
            label={`Show all ${countOf(byTag.length, 'tag')}`}
            onPress={() => setListingAll(true)}
          />
        )}
      </Card>
      {isListingAll && (
        <AllTagsSheet
          patterns={patterns}
          onClose={() => setListingAll(false)}
          onOpen={filters => {
            setListingAll(false);
            onOpen(filters);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  note: { marginVertical: 6 },
});
