import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space } from '@/theme';
import type { DayCell } from '@/types/journal';
import { shareOf, type CellView } from '@/utils/grid/cellShapes';
import { emotionOf } from '@/utils/emotions/catalogue';
import { countOf } from '@/utils/time/format';

interface Props {
  year: number;
  cells: DayCell[];
  view: CellView;
  hasEntries: boolean;
}

function wordsFor({ year, cells, view, hasEntries }: Props): string[] {
  const { isolated, isSplit } = view;
  if (isolated) {
    const { name } = emotionOf(isolated);
    const days = cells.filter(cell => shareOf(cell, isolated, isSplit) > 0);
    return [
      `${name} ${isSplit ? 'on' : 'dominant on'} ${countOf(days.length, 'day')}`,
      isSplit && days.length > 0
        ? 'The taller the bar, the more of the day.'
        : 'Tap it again to see every colour.',
    ];
  }
  return hasEntries && cells.length === 0
    ? [`Nothing logged in ${year}`, 'Tap a day to fill it in.']
    : [];
}

/** Says what the grid shows, when that is one primary or nothing. */
export function YearNote(props: Props): ReactNode {
  const [title, help] = wordsFor(props);
  useAnnouncement(title);

  return (
    <View aria-live="polite" collapsable={false}>
      {title && (
        <View style={styles.note}>
          <Text variant="strong" centered>
            {title}
          </Text>
          <Text variant="small" tone="textSecondary" centered>
            {help}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, paddingTop: space.xs },
});
