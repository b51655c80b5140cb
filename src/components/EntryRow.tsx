import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, space, useTextScale } from '@/theme';
import type { ListedEntry } from '@/types/journal';
import { branchLabel, emotionOf } from '@/utils/emotions/catalogue';
import { formatTime } from '@/utils/time/format';
import { highlight, highlightNames } from '@/utils/text/highlights';
import { TouchableCard } from './Card';
import { MarkedText } from './MarkedText';
import { NotePreview } from './NotePreview';
import { Text } from './Text';

/** Room for the longest leaf's name. With less, the time drops below it. */
const NAME_WIDTH = 124;

interface Props {
  entry: ListedEntry;
  /** What was searched for, folded. Its matches are lit up. */
  keywords?: readonly string[];
}

/** An entry in any list. A tap opens it for editing. */
export const EntryRow = memo(function Row({
  entry,
  keywords = [],
}: Props): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const flexBasis = NAME_WIDTH * useTextScale();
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
          <View style={[styles.line, styles.names, { flexBasis }]}>
            <MarkedText
              variant="title"
              runs={highlightNames(leaf.name, keywords)}
            />
            <MarkedText
              variant="small"
              tone="textSecondary"
              runs={highlightNames(branchLabel(leaf.id), keywords)}
              style={styles.branch}
            />
          </View>
          <Text variant="small" tone="textSecondary">
            {formatTime(entry.occurredAt)}
          </Text>
        </View>
        <NotePreview note={entry.note} lines={3} keywords={keywords} />
        {entry.tagNames.length > 0 && (
          <View style={styles.tags}>
            {entry.tagNames.map((name, index) => (
              <View
                key={index}
                style={[
                  styles.tag,
                  {
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                  },
                ]}
              >
                <MarkedText
                  variant="captionStrong"
                  tone="textSecondary"
                  runs={highlight(name, keywords)}
                />
              </View>
            ))}
          </View>
        )}
      </View>
    </TouchableCard>
  );
});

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
  names: { flexGrow: 1, flexShrink: 1 },
  branch: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
