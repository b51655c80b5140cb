import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { space } from '@/theme';
import { NO_FILTERS } from '@/utils/searchQuery';
import type { ActiveFilter, ChangeFilters, FilterKind } from '../filters';

const OPENERS = [
  { kind: 'emotion', label: 'Emotion' },
  { kind: 'tag', label: 'Tag' },
  { kind: 'date', label: 'Date' },
] as const;

interface Props {
  active: ActiveFilter[];
  /** Off while the empty list offers the same. */
  offersClear: boolean;
  onOpen: (kind: FilterKind) => void;
  onChange: ChangeFilters;
  /** More chips, after the three that open the sheets. */
  children?: ReactNode;
}

function ChipLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** The chips that open the filter sheets, then one for each filter that is on. */
export function FilterBar({
  active,
  offersClear,
  onOpen,
  onChange,
  children,
}: Props): ReactNode {
  return (
    <View>
      <ChipLine>
        {OPENERS.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={label}
            aria-label={`${label} filter`}
            trailingIcon="chevron-down"
            onPress={() => onOpen(kind)}
          />
        ))}
        {children}
      </ChipLine>
      {active.length > 0 && (
        <View style={styles.active}>
          <ChipLine>
            {active.map(({ kind, id, label, without }) => (
              <Chip
                key={kind + id}
                selected
                label={label}
                aria-label={`Remove ${label}`}
                icon={kind === 'tag' ? 'tag-outline' : undefined}
                trailingIcon="close"
                onPress={() => onChange(without)}
              />
            ))}
          </ChipLine>
          {offersClear && (
            <IconButton
              icon="filter-off-outline"
              label="Clear filters"
              tone="accent"
              onPress={() => onChange(NO_FILTERS)}
              style={styles.clear}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  active: { flexDirection: 'row', alignItems: 'center' },
  clear: { marginEnd: space.sm },
});
