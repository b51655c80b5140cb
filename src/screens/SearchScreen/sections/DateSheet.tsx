import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { DateRangeFields } from '@/components/DateRangeFields';
import { RadioGroup } from '@/components/RadioGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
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

export function DateSheet({
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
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
        <RadioGroup label="Period">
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
        </RadioGroup>
        <DateRangeFields optional dates={filters} onChange={onChange} />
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
