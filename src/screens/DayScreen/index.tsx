import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function DayScreen({ navigation }: ScreenProps<'Day'>): ReactNode {
  return (
    <Screen>
      <Header title="Day" subtitle="Its entries" onBack={navigation.goBack} />
    </Screen>
  );
}
