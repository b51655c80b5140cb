import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space, typography } from '@/theme';
import { emotionOf } from '@/utils/emotions/catalogue';
import type { Finder } from '../hooks/useFinder';

/** The field and its status line, at 100% text. */
export const FINDER_HEIGHT = 72;

function statusOf({ found, failed, needsSupport }: Finder): string {
  if (needsSupport) {
    return 'There is someone to talk to, just below.';
  }
  if (failed) {
    return 'The words did not load. Use the wheel.';
  }
  if (!found) {
    return '';
  }
  return found.length === 0
    ? 'No match. Start from the wheel.'
    : `Nearest: ${found.map(({ leafId }) => emotionOf(leafId).name).join(', ')}`;
}

export function FinderField({
  finder,
  onFocus,
}: {
  finder: Finder;
  onFocus: () => void;
}): ReactNode {
  const status = statusOf(finder);
  useAnnouncement(status);

  return (
    <View>
      <SearchField
        label="Find a feeling"
        value={finder.text}
        onChangeText={finder.setText}
        onFocus={() => {
          finder.prepare();
          onFocus();
        }}
        // In a browser the focus stays, so that Tab leads on to the first card.
        blurOnSubmit={Platform.OS !== 'web'}
      />
      <Text
        role="status"
        aria-live="polite"
        variant="small"
        tone="textSecondary"
        style={styles.status}
      >
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: typography.small.lineHeight,
    marginTop: space.sm,
    marginBottom: -space.xs,
    marginHorizontal: space.xs,
  },
});
