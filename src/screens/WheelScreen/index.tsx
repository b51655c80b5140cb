import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function WheelScreen({ navigation }: ScreenProps<'Wheel'>): ReactNode {
  return (
    <Screen>
      <Header
        title="How do you feel?"
        subtitle="Start with the closest family"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
