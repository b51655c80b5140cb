import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Header
        title="Year in Pixels"
        subtitle="Every day gets a colour"
        icon="view-grid"
      />
    </Screen>
  );
}
