import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactNode {
  return (
    <Screen>
      <Header
        title="Tags"
        subtitle="Rename, merge or delete"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
