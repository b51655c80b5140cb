import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { NOTE_LIMIT } from '@/constants/limits';
import { space } from '@/theme';
import type { EntryValues } from '@/utils/entry/entryForm';
import { noteProblem } from '@/utils/entry/entryRules';
import { explain } from '@/utils/errors';
import { formatNumber } from '@/utils/time/format';
import { countCharacters } from '@/utils/text/characters';
import { Warning } from '../components/Warning';

const COUNT_FROM = 0.9 * NOTE_LIMIT;

interface Props {
  busy: boolean;
  saveError: Error | null;
  draftFailure: string | null;
  onSave: () => void;
}

function counterOf(note: string): string | null {
  const count = countCharacters(note);
  return count < COUNT_FROM
    ? null
    : `${formatNumber(count)} / ${formatNumber(NOTE_LIMIT)}`;
}

/** Save, and whatever stands in its way. Both stay in view however long the note is. */
export function SaveBar({
  busy,
  saveError,
  draftFailure,
  onSave,
}: Props): ReactNode {
  const { counter, excess } = useWatch({
    compute: ({ note }: EntryValues) => ({
      counter: counterOf(note),
      excess: noteProblem(note),
    }),
  });

  return (
    <View style={styles.bar}>
      {saveError ? (
        <Warning title="Not saved" reason={explain(saveError)} />
      ) : (
        draftFailure && (
          <Warning title="Draft not stored" reason={draftFailure} />
        )
      )}
      {excess ? (
        <Warning title={excess} />
      ) : (
        counter && (
          <Text variant="small" tone="textSecondary" style={styles.counter}>
            {counter}
          </Text>
        )
      )}
      <Button label="Save" busy={busy} disabled={!!excess} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  counter: { alignSelf: 'flex-end' },
});
