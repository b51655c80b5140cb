import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { size, space } from '@/theme';
import { NO_FILTERS } from '@/utils/search/searchQuery';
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

/** The most of the window that the filters which are on may take from the list. */
const ACTIVE_SHARE = 0.18;

/** The chips that open the filter sheets, then one for each filter that is on. */
export function FilterBar({
  active,
  offersClear,
  onOpen,
  onChange,
  children,
}: Props): ReactNode {
  const maxHeight = Math.max(
    useWindowDimensions().height * ACTIVE_SHARE,
    size.touch,
  );
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.openers}
      >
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
      </ScrollView>
      {active.length > 0 && (
        <View style={styles.active}>
          <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
            <ChipRow>
              {active.map(({ kind, id, label, icon, without }) => (
                <Chip
                  key={kind + id}
                  selected
                  label={label}
                  aria-label={`Remove ${label}`}
                  icon={icon}
                  trailingIcon="close"
                  onPress={() => onChange(without)}
                />
              ))}
            </ChipRow>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  openers: { gap: space.sm, paddingHorizontal: space.lg },
  active: {
    flexDirection: 'row',
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
});
