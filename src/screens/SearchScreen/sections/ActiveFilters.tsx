import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { size, space } from '@/theme';
import { NO_FILTERS } from '@/utils/search/searchQuery';
import type { ActiveFilter, ChangeFilters } from '../filters';

/** The half row shows that there is more to scroll to. */
const MOST_ROWS = 2.5;

interface Props {
  filters: ActiveFilter[];
  /** The chips scroll sideways and do not wrap. */
  inOneRow: boolean;
  /** Off while the empty list offers the same. */
  offersClear: boolean;
  onChange: ChangeFilters;
}

/** A chip for each filter that is on. A tap takes it off. */
export function ActiveFilters({
  filters,
  inOneRow,
  offersClear,
  onChange,
}: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal={inOneRow}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.chips, !inOneRow && styles.wrapping]}
      >
        {filters.map(({ key, label, icon, removal }) => (
          <Chip
            key={key}
            selected
            label={label}
            aria-label={`Remove ${label}`}
            icon={icon}
            trailingIcon="close"
            onPress={() => onChange(removal)}
          />
        ))}
      </ScrollView>
      {offersClear && (
        <IconButton
          icon="filter-off-outline"
          label="Clear filters"
          tone="accent"
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingEnd: space.xs },
  scroller: { maxHeight: size.touch * MOST_ROWS },
  chips: { flexDirection: 'row', columnGap: space.sm, paddingStart: space.lg },
  wrapping: { flexWrap: 'wrap' },
});
