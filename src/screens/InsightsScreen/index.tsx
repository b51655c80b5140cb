import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function InsightsScreen(): ReactNode {
  return (
    <Screen>
      <Header
        title="Insights"
        subtitle="Your emotional vocabulary"
        icon="chart-box"
      />
    </Screen>
  );
}
