import { memo, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { space } from '@/theme';
import type { EntryValues, InitialForm } from '@/utils/entry/entryForm';
import { formatNumber } from '@/utils/time/format';
import { useTagPicker } from '../hooks/useTagPicker';

/** The tags as chips, and on demand a field that finds or adds one. */
export const TagsSection = memo(function Tags({
  initial,
}: {
  initial: InitialForm;
}): ReactNode {
  const { setFocus } = useFormContext<EntryValues>();
  const picker = useTagPicker(initial);
  const [hasField, setHasField] = useState(picker.typed !== '');

  function openField(): void {
    if (hasField) {
      setFocus('typedTag');
    }
    setHasField(true);
  }

  function closeField(): void {
    picker.type('');
    setHasField(false);
  }

  return (
    <>
      <SectionLabel style={styles.heading}>Tags</SectionLabel>
      {hasField && (
        <View style={styles.field}>
          <Field
            ref={picker.fieldRef}
            label="Tag name"
            placeholder="Find or add a tag"
            icon="tag-plus-outline"
            value={picker.typed}
            error={picker.error}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="enter"
            // `submitBehavior` says the same on phones alone.
            blurOnSubmit={false}
            onChangeText={picker.type}
            onSubmitEditing={picker.addTyped}
            trailing={
              <IconButton
                icon="close"
                label="Close the tag field"
                tone="textSecondary"
                onPress={closeField}
              />
            }
          />
        </View>
      )}
      <ChipRow>
        {picker.chips.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            selected={picker.chosen.includes(name)}
            onPress={() => picker.toggle(name)}
          />
        ))}
        {picker.hiddenCount > 0 && (
          <Chip
            dashed
            icon="magnify"
            label={`${formatNumber(picker.hiddenCount)} more`}
            onPress={openField}
          />
        )}
        <Chip
          dashed
          icon="plus"
          label={picker.newName ? `Add “${picker.newName}”` : 'New tag'}
          onPress={picker.newName ? picker.addTyped : openField}
        />
      </ChipRow>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  field: { paddingVertical: space.xs },
});
