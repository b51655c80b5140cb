import type { ReactNode } from 'react';
import {
  useFormContext,
  useWatch,
  type SubmitErrorHandler,
} from 'react-hook-form';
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
import { TagQuestion } from '../components/TagQuestion';
import { Warning } from '../components/Warning';
import { useSave, type SaveOptions } from '../hooks/useSave';
import { useTypedTagCheck } from '../hooks/useTypedTagCheck';

/** The length at which the note's counter appears. */
const COUNT_FROM = 0.9 * NOTE_LIMIT;

interface Props extends SaveOptions {
  onInvalid: SubmitErrorHandler<EntryValues>;
}

function counterOf(note: string): string | null {
  const count = countCharacters(note);
  return count < COUNT_FROM
    ? null
    : `${formatNumber(count)} / ${formatNumber(NOTE_LIMIT)}`;
}

/** Save, and whatever stands in its way. Both stay in view however long the note is. */
export function SaveBar({ onInvalid, ...options }: Props): ReactNode {
  const { handleSubmit } = useFormContext<EntryValues>();
  const { save, isBusy, error: saveError } = useSave(options);
  const typedTag = useTypedTagCheck(options.initial, save);
  const draftFailure = options.draft.failure;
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
      <Button
        label="Save"
        aria-busy={isBusy}
        disabled={isBusy || !!excess}
        onPress={handleSubmit(typedTag.check, onInvalid)}
      />
      {typedTag.question && <TagQuestion {...typedTag.question} />}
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
