import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { SupportCard } from '@/components/SupportCard';
import type { ScreenProps } from '@/types/navigation';

export function SupportScreen({
  navigation,
}: ScreenProps<'Support'>): ReactNode {
  return (
    <Screen>
      <Header
        title="Get support"
        subtitle="Someone to talk to"
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <SupportCard />
      </ScreenBody>
    </Screen>
  );
}
