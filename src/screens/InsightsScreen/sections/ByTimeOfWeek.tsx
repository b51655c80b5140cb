import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCalendarGutters } from '@/hooks/useCalendarGutters';
import { LARGE_TEXT, space, useTextScale } from '@/theme';
import type { Breakdown } from '@/types/patterns';
import {
  commonestFamilies,
  hasEnoughEntries,
} from '@/utils/patterns/breakdown';
import { WEEKDAY_NAMES } from '@/utils/patterns/wording';
import { countEntries } from '@/utils/time/format';
import { PART_OF_DAY_NAMES, PARTS_OF_DAY } from '@/utils/time/partOfDay';
import { weekdayName, weekdaysInOrder } from '@/utils/time/weekdays';
import { NothingCard } from '../components/NothingCard';
import { SectionHeading } from '../components/SectionHeading';
import { MOST_FAMILIES_IN_CELL, WeekCell } from '../components/WeekCell';
import type { PatternSectionProps } from './types';

/** How to read the grid, and what it leaves out. */
function captionFor(cells: Breakdown[], all: Breakdown): string {
  const untimed = cells.reduce((left, { count }) => left - count, all.count);
  const hasWideTie = cells.some(
    cell => commonestFamilies(cell).length > MOST_FAMILIES_IN_CELL,
  );
  return [
    cells.some(hasEnoughEntries)
      ? 'The commonest family. Grey has fewer than five entries.'
      : 'The grid needs five entries at one time of the week, such as Monday morning.',
    hasWideTie && '“=” is a tie of three or more.',
    untimed > 0 && `It leaves out ${countEntries(untimed)} with no time given.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Weekday by part of the day. Each part is named above its row, which leaves every cell a thumb wide. */
export function ByTimeOfWeek({
  patterns: { all, byTimeOfWeek },
  onOpen,
}: PatternSectionProps): ReactNode {
  const { margin, padding } = useCalendarGutters();
  const naming = useTextScale() > LARGE_TEXT ? 'weekdayInitial' : 'weekday';
  const weekdays = weekdaysInOrder();
  const cells = Object.values(byTimeOfWeek).flat();
  const caption = captionFor(cells, all);

  return (
    <>
      <SectionHeading>By time of week</SectionHeading>
      {cells.some(hasEnoughEntries) ? (
        <Card
          style={{
            marginHorizontal: margin - space.lg,
            paddingHorizontal: padding,
          }}
        >
          <View aria-hidden style={styles.row}>
            {weekdays.map(weekday => (
              <Text
                key={weekday}
                variant="captionStrong"
                centered
                style={styles.weekday}
              >
                {weekdayName(weekday, naming)}
              </Text>
            ))}
          </View>
          {PARTS_OF_DAY.map(part => (
            <Fragment key={part}>
              <Text variant="caption" tone="textSecondary" style={styles.words}>
                {PART_OF_DAY_NAMES[part]}
              </Text>
              <View style={styles.row}>
                {weekdays.map(weekday => (
                  <WeekCell
                    key={weekday}
                    name={`${WEEKDAY_NAMES[weekday]} ${part}`}
                    breakdown={byTimeOfWeek[part][weekday] as Breakdown}
                    onPress={() =>
                      onOpen({ weekdays: [weekday], partsOfDay: [part] })
                    }
                  />
                ))}
              </View>
            </Fragment>
          ))}
          <Text variant="small" tone="textSecondary" style={styles.words}>
            {caption}
          </Text>
        </Card>
      ) : (
        <NothingCard help={caption} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1 },
  words: { marginTop: 6, marginHorizontal: space.sm },
});
