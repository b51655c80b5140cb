import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { lookOf, radius, size } from '@/theme';
import type { Breakdown } from '@/types/patterns';
import { emotionOf } from '@/utils/emotions/catalogue';
import { commonestFamilies } from '@/utils/patterns/breakdown';
import { countEntries } from '@/utils/time/format';

/** A tie of more families than this has no room for their icons, and shows "=". */
export const MOST_FAMILIES_IN_CELL = 2;

interface Props {
  /** "Monday morning". */
  name: string;
  breakdown: Breakdown;
  onPress: () => void;
}

/** One part of one weekday, in the colour and icon of its commonest family. */
export function WeekCell({ name, breakdown, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const style = [
    styles.cell,
    { backgroundColor: colors.emptyDay, borderColor: colors.card },
  ];
  if (breakdown.count === 0) {
    return <View style={style} />;
  }

  const families = commonestFamilies(breakdown);
  const names = families.map(id => emotionOf(id).name).join(' and ');
  return (
    <Touchable
      aria-label={`${name}, ${countEntries(breakdown.count)}${names && `, most often ${names}`}`}
      accessibilityHint="Shows them in Search"
      onPress={onPress}
      style={style}
    >
      {families.length > MOST_FAMILIES_IN_CELL ? (
        <View style={[styles.family, { backgroundColor: colors.accentSoft }]}>
          <Icon name="equal" size={18} />
        </View>
      ) : (
        families.map(lookOf).map(({ icon, color, onColor }) => (
          <View key={icon} style={[styles.family, { backgroundColor: color }]}>
            <Icon
              name={icon}
              size={families.length > 1 ? 14 : 18}
              color={onColor}
            />
          </View>
        ))
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The gap between cells is a border, so that it takes taps too.
  cell: {
    flex: 1,
    height: size.touch,
    flexDirection: 'row',
    borderWidth: 3,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  family: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
