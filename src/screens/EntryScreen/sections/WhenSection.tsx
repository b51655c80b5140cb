import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/Chip';
import { FieldError } from '@/components/Field';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import type { EntryValues, InitialForm } from '@/utils/entry/entryForm';
import {
  describeWhen,
  foreignOffset,
  isSameWhen,
  latestDate,
  shortcutsAt,
  whenOf,
  whenProblem,
} from '@/utils/entry/entryTime';
import { formatOffset } from '@/utils/time/format';
import { WhenFields } from '../components/WhenFields';

/** The entry's time as a chip that opens its fields, and for a new entry of today, the shortcuts. */
export const WhenSection = memo(function When({
  initial: { isEdit, now, times, values },
}: {
  initial: InitialForm;
}): ReactNode {
  const today = useToday();
  const {
    field: { value: when, onChange },
    fieldState: { error, invalid },
  } = useController<EntryValues, 'when'>({
    name: 'when',
    rules: { validate: value => whenProblem(value, times) ?? true },
  });
  const [offset] = useState(() => foreignOffset(times));
  const [hasFields, setHasFields] = useState(false);
  if (invalid && !hasFields) {
    setHasFields(true);
  }

  const isNewToday = !isEdit && values.when.date === today;
  const shortcuts = isNewToday ? shortcutsAt(now) : [];
  const chosen = shortcuts.find(shortcut => isSameWhen(shortcut.when, when));
  const label = describeWhen(when, today);

  return (
    <>
      <ChipRow>
        <Chip
          icon="clock-outline"
          label={label}
          aria-label={`${label}, Change time`}
          aria-expanded={hasFields}
          selected={!chosen}
          onPress={() => setHasFields(!hasFields)}
        />
        {shortcuts.map(shortcut => {
          const selected = shortcut === chosen;
          return (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              selected={selected}
              // A browser reads the first, and a phone the second.
              aria-pressed={selected}
              accessibilityState={{ selected }}
              onPress={() => onChange(selected ? whenOf(now) : shortcut.when)}
            />
          );
        })}
      </ChipRow>
      {hasFields && (
        <WhenFields
          when={when}
          latestDate={latestDate(times, today)}
          invalid={invalid}
          onChange={onChange}
        />
      )}
      <FieldError message={error?.message} />
      {offset !== null && (
        <Text variant="small" tone="textSecondary">
          This entry keeps the time zone it was logged in (
          {formatOffset(offset)}).
        </Text>
      )}
    </>
  );
});
