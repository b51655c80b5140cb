import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import libraries from '@/assets/licences.json';
import { ActionRow, InfoRow, RowGroup } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { space } from '@/theme';

export function LicencesSection(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup title="Open source">
        <ActionRow
          opens
          icon="license"
          title="Licences"
          help="Huefelt is under the MIT licence, and is built on other people’s work"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet tall title="Licences" onClose={() => setOpen(false)}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
            {libraries.map(({ name, licence, copyright }) => (
              <InfoRow
                key={name}
                title={name}
                help={copyright ? `${licence} · ${copyright}` : licence}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg } });
