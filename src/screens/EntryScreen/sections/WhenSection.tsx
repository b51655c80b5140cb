import { memo, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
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
import { formatClock, formatOffset } from '@/utils/time/format';
import { WhenFields } from '../components/WhenFields';

/** The entry's time as a chip that opens its fields, and for a new entry of today, the shortcuts. */
export const WhenSection = memo(function When({
  initial: { isEdit, now, times, values },
}: {
  initial: InitialForm;
}): ReactNode {
  const today = useToday();
  const when = useWatch<EntryValues, 'when'>({ name: 'when' });
  const problem = whenProblem(when, times);
  const { onChange } = useController<EntryValues, 'when'>({
    name: 'when',
    // Only a problem that is shown, and still holds, stops Save here. The journal reports any other.
    rules: { validate: () => (problem && whenProblem(when, times)) ?? true },
  }).field;
  const [offset] = useState(() => foreignOffset(times));
  const [hasFields, setHasFields] = useState(false);
  if (problem && !hasFields) {
    setHasFields(true);
  }

  const isNewToday = !isEdit && values.when.date === today;
  const shortcuts = isNewToday ? shortcutsAt(now) : [];
  const isCrowded = shortcuts.length > 1;
  const chosen = shortcuts.find(shortcut => isSameWhen(shortcut.when, when));
  // A chosen shortcut names the day itself.
  const label =
    chosen && when.time ? formatClock(when.time) : describeWhen(when, today);

  return (
    <>
      <ChipRow>
        <Chip
          icon="clock-outline"
          label={label}
          aria-label={`${label}, Change time`}
          aria-expanded={hasFields}
          selected={!chosen}
          compact={isCrowded}
          style={isCrowded && styles.filling}
          onPress={() => setHasFields(!hasFields)}
        />
        {shortcuts.map(shortcut => {
          const selected = shortcut === chosen;
          return (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              selected={selected}
              compact={isCrowded}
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
          invalid={problem !== null}
          onChange={onChange}
        />
      )}
      <FieldError message={problem} />
      {offset !== null && (
        <Text variant="small" tone="textSecondary">
          This entry keeps the time zone it was logged in (
          {formatOffset(offset)}).
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The shortcuts keep their places when the time's words change.
  filling: { flexGrow: 1 },
});
