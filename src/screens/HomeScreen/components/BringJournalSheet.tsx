import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from '@/components/Divider';
import { ActionRow } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { useStartImport } from '@/hooks/useStartImport';
import { useStartRestore } from '@/hooks/useStartRestore';
import { space } from '@/theme';

interface Props {
  onClose: () => void;
}

/** The ways in for a journal that was kept elsewhere. */
export default function BringJournalSheet({ onClose }: Props): ReactNode {
  const startImport = useStartImport();
  const startRestore = useStartRestore();
  const closeAnd = (start: () => void) => (): void => {
    onClose();
    start();
  };

  return (
    <Sheet title="Bring my journal" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.rows}>
        <ActionRow
          icon="swap-horizontal"
          title="Import from another app"
          help="Its export, or a spreadsheet of your own"
          onPress={closeAnd(startImport)}
        />
        <Divider />
        <ActionRow
          icon="tray-arrow-down"
          title="Import JSON"
          help="A file that Huefelt exported"
          onPress={closeAnd(startImport)}
        />
        <Divider />
        <ActionRow
          icon="cloud-download-outline"
          title="Restore a backup"
          help="If Cloud backup was on before"
          onPress={closeAnd(startRestore)}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { padding: space.lg, paddingTop: 0 },
});
