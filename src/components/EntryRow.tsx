import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, space } from '@/theme';
import type { ListedEntry } from '@/types/journal';
import { branchLabel, emotionOf } from '@/utils/emotions';
import { formatTime } from '@/utils/format';
import { TouchableCard } from './Card';
import { Text } from './Text';

/** An entry in any list. A tap opens it for editing. */
export function EntryRow({ entry }: { entry: ListedEntry }): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const leaf = emotionOf(entry.emotionId);
  return (
    <TouchableCard
      testID="entry-row"
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={[styles.stripe, { backgroundColor: leaf.colorHex }]} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="title">{leaf.name}</Text>
          <Text variant="small" tone="textSecondary" style={styles.branch}>
            {branchLabel(leaf.id)}
          </Text>
          <Text variant="small" tone="textSecondary">
            {formatTime(entry.occurredAt)}
          </Text>
        </View>
        {entry.note !== '' && <Text numberOfLines={3}>{entry.note}</Text>}
        {entry.tagNames.length > 0 && (
          <View style={styles.tags}>
            {entry.tagNames.map(name => (
              <View
                key={name}
                style={[
                  styles.tag,
                  {
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                  },
                ]}
              >
                <Text variant="captionStrong" tone="textSecondary">
                  {name}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: 14 },
  stripe: { width: 6, borderRadius: radius.pill },
  body: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  branch: { flexGrow: 1, flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
