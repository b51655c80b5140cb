import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function MonthScreen({ navigation }: ScreenProps<'Month'>): ReactNode {
  return (
    <Screen>
      <Header title="Month" subtitle="Its days" onBack={navigation.goBack} />
    </Screen>
  );
}
