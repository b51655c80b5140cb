import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { space } from '@/theme';
import { emotionOf } from '@/utils/emotions';

/** Familiar feelings, each of which skips the wheel. */
export const LogAgain = memo(
  ({ leafIds }: { leafIds: string[] }): ReactNode => {
    const navigation = useAppNavigation();
    return leafIds.length === 0 ? null : (
      <Card style={styles.card}>
        <SectionLabel variant="title" tone="text">
          Log again
        </SectionLabel>
        <ChipRow>
          {leafIds.map(emotionOf).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Log ${name} again`}
              emotionId={id}
              onPress={() =>
                navigation.navigate('Entry', { emotionId: id, via: 'again' })
              }
            />
          ))}
        </ChipRow>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
});
