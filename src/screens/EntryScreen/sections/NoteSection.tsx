import { memo, useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { FieldBox } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { useTheme } from '@/contexts/ThemeContext';
import { space, typography } from '@/theme';
import type { EntryValues } from '@/utils/entry/entryForm';
import { noteProblem } from '@/utils/entry/entryRules';
import { directionOf } from '@/utils/text/textDirection';

interface Props {
  /** Whether the note has the whole screen. */
  isFullScreen: boolean;
  setFullScreen: (isFullScreen: boolean) => void;
}

/**
 * The note. Its input is controlled, since a phone puts a `defaultValue` back whenever
 * the text's style changes. Full screen keeps the same input, and so its cursor.
 */
export const NoteSection = memo(function Note({
  isFullScreen,
  setFullScreen,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { control, setFocus } = useFormContext<EntryValues>();
  const [focused, setFocused] = useState(false);
  const { field } = useController({
    control,
    name: 'note',
    rules: { validate: note => noteProblem(note) ?? true },
  });
  // A phone starts the cursor after the text, and a browser must be told to.
  const [firstSelection] = useState(() =>
    Platform.select({ web: { start: field.value.length } }),
  );
  const invalid = noteProblem(field.value) !== null;

  return (
    <View style={styles.section}>
      {!isFullScreen && (
        <View style={styles.heading}>
          <SectionLabel>Note</SectionLabel>
          <IconButton
            icon="arrow-expand"
            label="Write in full screen"
            tone="accent"
            onPress={() => {
              setFullScreen(true);
              setFocus('note');
            }}
          />
        </View>
      )}
      <FieldBox
        focused={focused}
        invalid={invalid}
        collapsable={false}
        style={[styles.box, isFullScreen && styles.bare]}
      >
        <TextInput
          ref={field.ref}
          aria-label="Note"
          aria-invalid={invalid}
          placeholder="What's behind it? A word or a page."
          placeholderTextColor={colors.textSecondary}
          autoComplete="off"
          multiline
          scrollEnabled={false}
          value={field.value}
          selection={firstSelection}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={({ nativeEvent }) => {
            if (nativeEvent.key === 'Escape') {
              setFullScreen(false);
            }
          }}
          style={[
            styles.input,
            isFullScreen && styles.page,
            directionOf(field.value) === 'rtl' && styles.rightToLeft,
            { color: colors.text },
          ]}
        />
      </FieldBox>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  box: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: 0,
  },
  bare: { borderWidth: 0, backgroundColor: 'transparent' },
  input: {
    ...typography.input,
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
    flexGrow: 1,
    minHeight: 112,
    padding: 14,
    verticalAlign: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  page: { ...typography.large, padding: space.xs },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
