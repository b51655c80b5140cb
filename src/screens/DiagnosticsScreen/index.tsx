import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';

export function DiagnosticsScreen({
  navigation,
}: ScreenProps<'Diagnostics'>): ReactNode {
  return (
    <Screen>
      <Header
        title="Diagnostics"
        subtitle="Nothing here says who you are"
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
