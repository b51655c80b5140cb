import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <Screen>
      <Header title="About" subtitle="Huefelt" onBack={navigation.goBack} />
    </Screen>
  );
}
