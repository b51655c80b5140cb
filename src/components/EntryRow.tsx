import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, space, useTextScale } from '@/theme';
import type { ListedEntry } from '@/types/journal';
import { branchLabel, emotionOf } from '@/utils/emotions/catalogue';
import {
  highlight,
  highlightNames,
  highlightTag,
} from '@/utils/text/highlights';
import { formatTime } from '@/utils/time/format';
import { TouchableCard } from './Card';
import { MarkedText } from './MarkedText';
import { NotePreview } from './NotePreview';
import { Text } from './Text';

/** Room for the longest leaf's name. With less, the time drops below it. */
const NAME_WIDTH = 124;
const PADDING = 14;
const STRIPE_WIDTH = 6;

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
  const tagColors = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <TouchableCard
      testID="entry-row"
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={[styles.stripe, { backgroundColor: leaf.colorHex }]} />
      <View style={styles.line}>
        <View style={[styles.line, styles.names, { flexBasis }]}>
          <MarkedText
            variant="title"
            runs={highlightNames(leaf.name, keywords)}
          />
          {!!entry.word && (
            <MarkedText
              variant="strong"
              runs={[
                { text: '“', isMatch: false },
                ...highlight(entry.word, keywords),
                { text: '”', isMatch: false },
              ]}
              style={styles.wrapping}
            />
          )}
          <MarkedText
            variant="small"
            tone="textSecondary"
            runs={highlightNames(branchLabel(leaf.id), keywords)}
            style={styles.wrapping}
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
            <MarkedText
              key={index}
              variant="captionStrong"
              tone="textSecondary"
              runs={highlightTag(name, keywords)}
              style={[styles.tag, tagColors]}
            />
          ))}
        </View>
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: PADDING,
    paddingStart: PADDING + STRIPE_WIDTH + space.md,
  },
  stripe: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    start: PADDING,
    width: STRIPE_WIDTH,
    borderRadius: radius.pill,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  wrapping: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
