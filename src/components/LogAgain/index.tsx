import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppWidth } from '@/hooks/useAppWidth';
import { useLogAgain } from '@/hooks/useLogAgain';
import { space, useTextScale } from '@/theme';
import { emotionOf } from '@/utils/emotions/catalogue';
import { clamp } from '@/utils/grid/cellShapes';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { PinSheet } from './PinSheet';

/** The least width of a column of chips, at the usual text size. */
const COLUMN_WIDTH = 100;

/** The screen's and a card's margins. */
const MARGINS = 2 * (space.lg + space.md);

interface Props {
  onChoose: (leafId: string) => void;
}

/** Chips share a row equally, but for a long name, which takes a little more. */
const widthShare = (name: string): number => Math.max(name.length, 9) + 3;

/** Familiar feelings, each of which skips the wheel. With none, it draws nothing. */
export function LogAgain({ onChoose }: Props): ReactNode {
  const { places, pinned } = useLogAgain();
  const [isPinning, setPinning] = useState(false);
  const room = (useAppWidth() - MARGINS) / useTextScale();
  const columns = clamp(Math.floor(room / COLUMN_WIDTH), 1, 3);
  const rows = Array.from(
    { length: Math.ceil(places.length / columns) },
    (_, row) => places.slice(row * columns, (row + 1) * columns),
  );

  return places.length === 0 ? null : (
    <View>
      <SectionLabel style={styles.title}>Log again</SectionLabel>
      {rows.map((leafIds, row) => (
        <View key={row} style={styles.row}>
          {leafIds.map(emotionOf).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Log ${name} again`}
              accessibilityHint={pinned.includes(id) ? 'Pinned' : undefined}
              emotionId={id}
              icon={pinned.includes(id) ? 'pin' : undefined}
              flex={widthShare(name)}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
      ))}
      <IconButton
        icon="pin-outline"
        label="Pin feelings"
        tone="textSecondary"
        onPress={() => setPinning(true)}
        style={styles.pin}
      />
      {isPinning && <PinSheet onClose={() => setPinning(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: 6 },
  pin: { position: 'absolute', top: 0, end: -space.sm },
});
