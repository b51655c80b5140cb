import { lazy, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppWidth } from '@/hooks/useAppWidth';
import { useLazySheet } from '@/hooks/useLazySheet';
import { useLogAgain } from '@/hooks/useLogAgain';
import { space, useTextScale } from '@/theme';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { CHIP_GAP, layOutChips } from './layOutChips';

const PinSheet = lazy(() => import('./PinSheet'));

interface Props {
  onChoose: (leafId: string) => void;
  /** From each side of the screen. */
  sideMargin?: number;
}

/** Familiar feelings, each of which skips the wheel. With none, it draws nothing. */
export function LogAgain({
  onChoose,
  sideMargin = space.lg,
}: Props): ReactNode {
  const { places, pinned } = useLogAgain();
  const [sheet, openSheet] = useLazySheet(PinSheet, {});
  const room = useAppWidth() - 2 * sideMargin;
  const rows = layOutChips(places, room, useTextScale());

  return places.length === 0 ? null : (
    <View>
      <SectionLabel style={styles.title}>Log again</SectionLabel>
      {rows.map((chips, row) => (
        <View key={row} style={styles.row}>
          {chips.map(({ id, name, flex }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Log ${name} again`}
              accessibilityHint={pinned.includes(id) ? 'Pinned' : undefined}
              emotionId={id}
              icon={pinned.includes(id) ? 'pin' : undefined}
              flex={flex}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
      ))}
      <IconButton
        icon="pin-outline"
        label="Pin feelings"
        tone="textSecondary"
        onPress={openSheet}
        style={styles.pin}
      />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: CHIP_GAP },
  pin: { position: 'absolute', top: 0, end: -space.sm },
});
