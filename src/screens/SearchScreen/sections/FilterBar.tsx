import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { space } from '@/theme';
import type { FilterKind } from '../filters';

const KINDS = [
  { kind: 'emotion', label: 'Emotion' },
  { kind: 'tag', label: 'Tag' },
  { kind: 'date', label: 'Date' },
] as const;

interface Props {
  onOpen: (kind: FilterKind) => void;
  /** More chips, after the three. */
  children?: ReactNode;
}

/** The chips that open the filter sheets. */
export function FilterBar({ onOpen, children }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {KINDS.map(({ kind, label }) => (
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
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
