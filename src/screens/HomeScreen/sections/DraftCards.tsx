import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { EmotionDot } from '@/components/EmotionDot';
import { Icon } from '@/components/Icon';
import { NotePreview } from '@/components/NotePreview';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJournal } from '@/hooks/useJournal';
import { space } from '@/theme';
import type { Draft } from '@/types/journal';
import { emotionOf } from '@/utils/emotions/catalogue';
import { formatDate, formatTime } from '@/utils/time/format';
import { wallDate } from '@/utils/time/stamps';

function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const navigation = useAppNavigation();
  const facts = [
    emotionOf(draft.emotionId).name,
    formatDate(wallDate(draft.occurredAt), 'short'),
    draft.isEdit ? 'unsaved edit' : formatTime(draft.occurredAt),
  ];
  return (
    <TouchableCard
      onPress={() => navigation.navigate('Entry', { entryId: draft.id })}
      style={styles.card}
    >
      <View style={styles.line}>
        <Icon name="pencil-outline" tone="accent" />
        <Text variant="title" tone="accent" style={styles.words}>
          Continue your entry
        </Text>
        <Icon name="chevron-right" tone="textSecondary" />
      </View>
      <View style={styles.line}>
        <View style={styles.dot}>
          <EmotionDot emotionId={draft.emotionId} />
        </View>
        <Text variant="small" tone="textSecondary" style={styles.words}>
          {facts.join(' · ')}
        </Text>
      </View>
      <NotePreview note={draft.note} lines={2} />
    </TouchableCard>
  );
}

/** A card for each unsaved form, the latest first. */
export function DraftCards(): ReactNode {
  const { data } = useJournal('drafts', [], { subscribed: useIsFocused() });
  return data?.map(draft => <DraftCard key={draft.id} draft={draft} />);
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 20, alignItems: 'center' },
  words: { flex: 1 },
});
