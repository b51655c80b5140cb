import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function EntryScreen({ navigation }: ScreenProps<'Entry'>): ReactNode {
  return (
    <Screen>
      <Header
        title="New entry"
        subtitle="Tags and a note"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
