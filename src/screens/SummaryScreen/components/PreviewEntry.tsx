import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { size, space } from '@/theme';
import type { SummaryEntry } from '@/utils/summary/types';
import { Picture } from './Picture';

interface Props {
  entry: SummaryEntry;
  isIncluded: boolean;
  onToggle: (id: string) => void;
}

/** An entry of the list, under a box to tick. One that is left out shows only its time. */
export const PreviewEntry = memo(
  ({ entry, isIncluded, onToggle }: Props): ReactNode => {
    const borderColor = useTheme().colors.border;
    const title = isIncluded ? entry.feeling : 'Left out';
    return (
      <>
        <Touchable
          role="checkbox"
          aria-label={`${title}, ${entry.when}`}
          aria-checked={isIncluded}
          onPress={() => onToggle(entry.id)}
          style={[styles.head, { borderColor }]}
        >
          {isIncluded && <Picture isBadge drawing={entry.badge} />}
          <Text variant="small" tone="textSecondary" style={styles.words}>
            <Text variant="label" tone={isIncluded ? 'text' : 'textSecondary'}>
              {title}
            </Text>
            {`\n${entry.when}`}
          </Text>
          <Icon
            name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            tone={isIncluded ? 'accent' : 'outline'}
          />
        </Touchable>
        {isIncluded && entry.tags !== '' && (
          <Text variant="small" tone="textSecondary">
            {entry.tags}
          </Text>
        )}
        {isIncluded && entry.note !== '' && (
          <Text variant="small">{entry.note}</Text>
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  head: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
