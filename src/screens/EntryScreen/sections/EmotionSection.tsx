import { memo, useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { lookOf, radius, size, space, tint } from '@/theme';
import type { AllParams } from '@/types/navigation';
import { branchLabel, emotionOf } from '@/utils/emotions/catalogue';
import type { EntryValues } from '@/utils/entry/entryForm';

/** The chosen feeling. "Change" opens the wheel over the form, which answers through `params`. */
export const EmotionSection = memo(function Emotion({
  params,
}: {
  params: AllParams['Entry'];
}): ReactNode {
  const navigation = useAppNavigation();
  const { value: emotionId, onChange } = useController<
    EntryValues,
    'emotionId'
  >({ name: 'emotionId' }).field;
  const [firstParams] = useState(params);

  // A browser's forward button brings back older params under the wheel. They are no answer.
  useEffect(() => {
    if (params !== firstParams && params.changed && navigation.isFocused()) {
      onChange(params.changed.emotionId);
    }
  }, [firstParams, navigation, onChange, params]);

  const { name, description } = emotionOf(emotionId);
  const { color } = lookOf(emotionId);
  return (
    <View style={[styles.card, { backgroundColor: tint(color, 0.16) }]}>
      <View style={styles.top}>
        <View style={styles.identity}>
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
        </View>
        <Chip
          label="Change"
          aria-label="Change emotion"
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('Wheel', { purpose: 'change' });
          }}
        />
      </View>
      <Text>{description}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 14, borderRadius: radius.card },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  identity: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  names: { flexShrink: 1 },
});
