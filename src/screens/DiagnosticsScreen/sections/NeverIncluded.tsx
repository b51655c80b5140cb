import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { space } from '@/theme';

const PROMISES = [
  'Notes, tags, your own words or searches',
  'Emotions you log, or an entry’s date',
  'A name, device id or user id',
  'The time of day you write or are reminded',
  'Your time zone, language or device model',
];

export function NeverIncluded(): ReactNode {
  return (
    <Card style={styles.list}>
      <SectionLabel variant="strong" tone="text">
        Never included
      </SectionLabel>
      {PROMISES.map(promise => (
        <View key={promise} style={styles.item}>
          <Icon name="shield-check-outline" size={22} tone="accent" />
          <Text style={styles.words}>{promise}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
