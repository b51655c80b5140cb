import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { FieldError } from '@/components/Field';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { lookOf, radius, size, space, tint } from '@/theme';
import type { AllParams, WheelPurpose } from '@/types/navigation';
import { branchLabel, emotionOf } from '@/utils/emotions/catalogue';
import type { EntryValues } from '@/utils/entry/entryForm';
import { wordProblem } from '@/utils/entry/entryRules';
import { canAddFeeling, withoutAddedFeeling } from '@/utils/entry/feelings';
import { AddedFeeling } from '../components/AddedFeeling';
import { WordField } from '../components/WordField';
import { useWheelAnswer } from '../hooks/useWheelAnswer';

interface Props {
  params: AllParams['Entry'];
  /** Only a new entry can take more feelings. */
  isNew: boolean;
  hasBodyLine: boolean;
  /** It stays mounted, so that Save still checks the word. */
  isHidden: boolean;
}

/** The chosen feeling, the user's word for it, and the other feelings of that moment. */
export const FeelingSection = memo(function Feeling({
  params,
  isNew,
  hasBodyLine,
  isHidden,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { field } = useController<EntryValues, 'feelings'>({
    name: 'feelings',
    rules: { validate: ({ word }) => wordProblem(word) ?? true },
  });
  const feelings = field.value;
  useWheelAnswer(params, field.onChange);

  function openWheel(purpose: WheelPurpose): void {
    Keyboard.dismiss();
    navigation.navigate('Wheel', { purpose });
  }

  const { emotionId, alsoFeeling } = feelings;
  const { name, description } = emotionOf(emotionId);
  const backgroundColor = tint(lookOf(emotionId).color, 0.16);
  const problem = wordProblem(feelings.word);
  return (
    <View style={[styles.card, { backgroundColor }, isHidden && styles.hidden]}>
      <View style={styles.top}>
        <PrimaryBadge
          id={emotionId}
          diameter={size.touch - space.xs}
          iconSize={24}
        />
        <View style={styles.names}>
          <SectionLabel variant="h3" tone="text">
            {name}
          </SectionLabel>
          <Text variant="small">{branchLabel(emotionId)}</Text>
        </View>
        <Chip
          label="Change"
          aria-label="Change emotion"
          onPress={() => openWheel('change')}
        />
      </View>
      {hasBodyLine && <Text>{description}</Text>}
      <ChipRow>
        <WordField
          ref={field.ref}
          word={feelings.word}
          invalid={problem !== null}
          onChange={word =>
            field.onChange({ ...feelings, word, isWordFromFinder: false })
          }
        />
        {alsoFeeling.map(added => (
          <AddedFeeling
            key={added.id}
            feeling={added}
            onRemove={() =>
              field.onChange(withoutAddedFeeling(feelings, added.emotionId))
            }
          />
        ))}
        {isNew && canAddFeeling(feelings) && (
          <Chip
            dashed
            icon="plus"
            label="Also feeling"
            onPress={() => openWheel('add')}
          />
        )}
      </ChipRow>
      <FieldError message={problem} />
      {alsoFeeling.length > 0 && (
        <Text variant="small">
          Each feeling gets its own entry. The note stays with {name}.
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  hidden: { display: 'none' },
  names: { flexGrow: 1, flexShrink: 1 },
});
