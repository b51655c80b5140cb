import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DayTile } from '@/components/DayTile';
import { EmotionDot } from '@/components/EmotionDot';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space } from '@/theme';
import type { DayCell } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { dayOf } from '@/utils/time/calendar';
import { countLeaves } from '@/utils/grid/describeDays';
import { emotionOf } from '@/utils/emotions/catalogue';
import { formatDate, formatNumber } from '@/utils/time/format';
import { COLUMNS } from '@/utils/grid/yearGrid';
import { usePointedDay } from '../hooks/usePointedDay';

const MOST_FEELINGS = 6;

interface Props {
  /** Those of the year that is shown. */
  cells: DayCell[] | undefined;
  today: LocalDate;
  isSplit: boolean;
}

function Feelings({ cell }: { cell: DayCell }): ReactNode {
  const feelings = Object.entries(countLeaves([cell]));
  const shown =
    feelings.length > MOST_FEELINGS
      ? feelings.sort((a, b) => b[1] - a[1]).slice(0, MOST_FEELINGS - 1)
      : feelings;
  return (
    <View style={styles.feelings}>
      {shown.map(([id, count]) => (
        <View key={id} style={styles.feeling}>
          <EmotionDot emotionId={id} diameter={8} />
          <Text variant="small">
            {emotionOf(id).name}
            {count > 1 && ` ×${formatNumber(count)}`}
          </Text>
        </View>
      ))}
      {shown.length < feelings.length && (
        <Text variant="small" tone="textSecondary">
          +{formatNumber(feelings.length - shown.length)} more
        </Text>
      )}
    </View>
  );
}

/** The date and feelings of the day that is pointed at, floating over the screen and its header. */
export function Callout({ cells, today, isSplit }: Props): ReactNode {
  const { colors, shadows } = useTheme();
  const paddingTop = useSafeAreaInsets().top + space.xs;
  const pointed = usePointedDay();
  if (!pointed) {
    return null;
  }

  const { date, top, byFinger } = pointed;
  const cell = cells?.find(each => each.date === date);
  const lowerEdge = top - (byFinger ? space.xl : space.sm);
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    boxShadow: shadows.raised,
  };
  return (
    <View
      aria-hidden
      style={[styles.place, { minHeight: lowerEdge, paddingTop }]}
    >
      {/* The spare width is shared so that it stays over the day, and on screen. */}
      <View style={{ flexGrow: dayOf(date) }} />
      <View testID="day-callout" style={[styles.callout, look]}>
        {cell && (
          <DayTile
            cell={cell}
            isSplit={isSplit}
            width={28}
            height={40}
            radius={7}
          />
        )}
        <View style={styles.words}>
          <Text variant="label">{formatDate(date, 'day')}</Text>
          {cell ? (
            <Feelings cell={cell} />
          ) : (
            <Text variant="small" tone="textSecondary">
              {date > today ? 'Still to come' : 'Nothing logged'}
            </Text>
          )}
        </View>
      </View>
      <View style={{ flexGrow: COLUMNS - dayOf(date) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: space.md,
    pointerEvents: 'none',
  },
  callout: {
    maxWidth: size.dialog,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1, gap: 2 },
  feelings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  feeling: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
