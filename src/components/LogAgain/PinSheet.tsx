import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLogAgain, useSetPinned } from '@/hooks/useLogAgain';
import { space } from '@/theme';
import { emotionOf, LEAVES } from '@/utils/emotions/catalogue';
import { LOG_AGAIN_PLACES } from '@/utils/emotions/logAgain';
import { Chip, ChipRow } from '../Chip';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Pins any of the 42 leaves under "Log again", or lets them go. */
export default function PinSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  // As they were when the sheet opened, so that no chip moves under a finger.
  const [offer] = useState(useLogAgain());
  const [pinned, setPinned] = useState(offer.pinned);
  const storePinned = useSetPinned();
  const isFull = pinned.length >= LOG_AGAIN_PLACES;
  const others = LEAVES.filter(({ id }) => !offer.places.includes(id));

  function toggle(id: string): void {
    const next = pinned.includes(id)
      ? pinned.filter(each => each !== id)
      : [...pinned, id];
    setPinned(next);
    storePinned(next, { onError: () => setPinned(pinned) });
  }

  const chipOf = (id: string): ReactNode => (
    <Chip
      key={id}
      role="checkbox"
      label={emotionOf(id).name}
      emotionId={id}
      selected={pinned.includes(id)}
      disabled={isFull && !pinned.includes(id)}
      onPress={() => toggle(id)}
    />
  );

  return (
    <Sheet title="Pin feelings" onClose={onClose} tall>
      <ScrollView contentContainerStyle={styles.body}>
        <Text tone="textSecondary">
          A pinned feeling always stays under Log again. You can pin up to six.
        </Text>
        <ChipRow>{offer.places.map(chipOf)}</ChipRow>
        <SectionLabel>Other feelings</SectionLabel>
        <ChipRow>{others.map(({ id }) => chipOf(id))}</ChipRow>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});
