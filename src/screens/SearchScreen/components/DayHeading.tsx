import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, size, space } from '@/theme';
import type { LocalDate } from '@/types/time';
import { formatDate } from '@/utils/time/format';

/** Opens its day. */
export function DayHeading({ date }: { date: LocalDate }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View role="heading" aria-level={2} style={styles.heading}>
      <Touchable
        onPress={() => navigation.navigate('Day', { date })}
        style={styles.button}
      >
        <Text variant="label" tone="textSecondary" style={styles.date}>
          {formatDate(date, 'heading')}
        </Text>
        <Icon name="chevron-right" size={18} tone="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  button: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    borderRadius: radius.control,
  },
  date: { flexShrink: 1 },
});
