import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import type { Line, Topic } from '../summarise';

function Pair({
  label,
  value,
  isDetail,
}: Line & { isDetail?: boolean }): ReactNode {
  const look = isDetail
    ? ({ variant: 'small', tone: 'textSecondary' } as const)
    : null;
  return (
    <View accessible style={styles.pair}>
      <Text {...look} style={styles.label}>
        {label}
      </Text>
      <Text {...look} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function Topics({ topics }: { topics: Topic[] }): ReactNode {
  return topics.map(({ key, label, value, details }) => (
    <Fragment key={key}>
      <Divider />
      <View style={styles.topic}>
        <Pair label={label} value={value} />
        {details.map((line, index) => (
          <Pair key={index} isDetail {...line} />
        ))}
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  topic: { gap: space.xs, paddingVertical: space.md },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
