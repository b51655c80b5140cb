import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space } from '@/theme';
import { weekdayName, weekdaysInOrder } from '@/utils/time/weekdays';

interface Props {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.week}>
      {weekdaysInOrder().map(weekday => {
        const isChosen = value.includes(weekday);
        const others = value.filter(other => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={weekdayName(weekday)}
            aria-checked={isChosen}
            onPress={() => onChange(isChosen ? others : [...others, weekday])}
            style={[
              styles.day,
              { backgroundColor: isChosen ? colors.accent : colors.surface },
            ]}
          >
            <Text
              variant="label"
              tone={isChosen ? 'onAccent' : 'textSecondary'}
            >
              {weekdayName(weekday)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  day: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
