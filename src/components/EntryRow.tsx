import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, space, useTextScale } from '@/theme';
import type { ListedEntry } from '@/types/journal';
import { branchLabel, emotionOf } from '@/utils/emotions';
import { formatTime } from '@/utils/format';
import { highlight, highlightNames, preview } from '@/utils/highlights';
import { directionOf } from '@/utils/textDirection';
import { TouchableCard } from './Card';
import { MarkedText } from './MarkedText';
import { Text } from './Text';

/** Characters on a line of a narrow phone, at the usual text size. */
const LINE_LENGTH = 36;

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
  const lineLength = LINE_LENGTH / useTextScale();
  const leaf = emotionOf(entry.emotionId);
  const note = preview(entry.note, keywords, lineLength);
  return (
    <TouchableCard
      testID="entry-row"
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={[styles.stripe, { backgroundColor: leaf.colorHex }]} />
      <View style={styles.body}>
        <View style={styles.line}>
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
          <Text variant="small" tone="textSecondary">
            {formatTime(entry.occurredAt)}
          </Text>
        </View>
        {note.length > 0 && (
          <MarkedText
            runs={note}
            numberOfLines={3}
            style={styles[directionOf(entry.note)]}
          />
        )}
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
  branch: { flexGrow: 1, flexShrink: 1 },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
