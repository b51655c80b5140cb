import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { space, useTextScale } from '@/theme';
import { withOrderedDates } from '@/utils/search/searchQuery';
import { ChoiceChips } from '../components/ChoiceChips';
import { SheetBody } from '../components/SheetBody';
import { ANY_DATE, datePresets } from '../dateRanges';
import type { FilterSheetProps } from '../filters';
import {
  listMonths,
  PART_OF_DAY_CHOICES,
  weekdayChoices,
} from '../timeFilters';

const ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

/** Room for a whole date. The two fields share a line where they fit. */
const FIELD_WIDTH = 164;

export function DateSheet({
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const flexBasis = FIELD_WIDTH * useTextScale();
  const presets = [
    { label: 'Any time', ...ANY_DATE },
    ...datePresets(useToday()),
  ];

  // The fields swap only now, never under the fingers of someone typing in them.
  function close(): void {
    const { from, to } = withOrderedDates(filters);
    if (from !== filters.from) {
      onChange({ from, to });
    }
    onClose();
  }

  return (
    <Sheet title="Dates" onClose={close}>
      <SheetBody hint="Shows entries in a range, its first and last days included.">
        <View role="radiogroup" aria-label="Period">
          <ChipRow>
            {presets.map(({ label, from, to }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                selected={from === filters.from && to === filters.to}
                onPress={() => onChange({ from, to })}
              />
            ))}
          </ChipRow>
        </View>
        <View style={styles.ends}>
          {ENDS.map(({ end, label }) => (
            <View key={end} style={[styles.end, { flexBasis }]}>
              <Text aria-hidden variant="label" tone="textSecondary">
                {label}
              </Text>
              <DateField
                optional
                label={label}
                value={filters[end]}
                onChange={date => onChange({ [end]: date })}
              />
            </View>
          ))}
        </View>
        {filters.months.length > 0 && (
          <Text variant="small" tone="textSecondary">
            Only these months: {listMonths(filters.months)}.
          </Text>
        )}
        <ChoiceChips
          label="Day of the week"
          choices={weekdayChoices()}
          chosen={filters.weekdays}
          onChange={weekdays => onChange({ weekdays })}
        />
        <ChoiceChips
          label="Part of the day"
          choices={PART_OF_DAY_CHOICES}
          chosen={filters.partsOfDay}
          onChange={partsOfDay => onChange({ partsOfDay })}
        />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  end: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
