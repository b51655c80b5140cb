import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJournal } from '@/hooks/useJournal';
import { useSetting } from '@/hooks/useSetting';
import { space } from '@/theme';
import { countEntries } from '@/utils/time/format';

const DUE_AT = 10;

export function BackupOffer(): ReactNode {
  const navigation = useAppNavigation();
  const [isSuggested, setSuggested] = useSetting('suggestBackup');
  const count = useJournal('overview', []).data?.entryCount ?? 0;
  if (!isSuggested || count < DUE_AT) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <SectionLabel variant="title" tone="text">
        Keep a copy of your journal
      </SectionLabel>
      <Text tone="textSecondary">
        Your {countEntries(count)} live on this device. A backup or an export
        keeps them safe if it is lost.
      </Text>
      <View style={styles.buttons}>
        <Button
          kind="outline"
          label="Back up or export"
          style={styles.button}
          onPress={() =>
            navigation.navigate('SettingsTab', {
              screen: 'Settings',
              pop: true,
            })
          }
        />
        <Button
          kind="text"
          label="Dismiss"
          style={styles.button}
          onPress={() => setSuggested(false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xs,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
