import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { OnThisDaySwitch } from '@/components/OnThisDaySwitch';
import { ActionRow, RowGroup } from '@/components/Rows';
import { Screen, ScreenBody } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';
import { BackupSection } from './sections/BackupSection';
import { DiagnosticsSection } from './sections/DiagnosticsSection';
import { EraseSection } from './sections/EraseSection';
import { ExportSection } from './sections/ExportSection';
import { ImportSection } from './sections/ImportSection';
import { KeptFilesSection } from './sections/KeptFilesSection';
import { LockSection } from './sections/LockSection';
import { ThemeSection } from './sections/ThemeSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen>
      <Header
        title="Settings"
        subtitle="Your journal, on your terms"
        icon="cog"
      />
      <ScreenBody>
        <RowGroup title="Journal">
          <ActionRow
            opens
            icon="bell-outline"
            title="Reminders"
            help="At times you choose"
            onPress={() => navigation.navigate('Reminders')}
          />
          <ActionRow
            opens
            icon="tag-multiple-outline"
            title="Tags"
            help="Rename, merge or delete"
            onPress={() => navigation.navigate('Tags')}
          />
          <OnThisDaySwitch />
        </RowGroup>
        <RowGroup>
          <ActionRow
            opens
            icon="hand-heart-outline"
            title="Get support"
            help="Someone to talk to in a hard moment"
            onPress={() => navigation.navigate('Support')}
          />
        </RowGroup>
        <ExportSection />
        <ImportSection />
        <BackupSection />
        <KeptFilesSection />
        <LockSection />
        <DiagnosticsSection />
        <ThemeSection />
        <RowGroup title="Huefelt">
          <ActionRow
            opens
            icon="information-outline"
            title="About"
            help="Version, privacy and licences"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <EraseSection />
      </ScreenBody>
    </Screen>
  );
}
