import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <Header
        title="Search"
        subtitle="Your whole history"
        icon="text-box-search"
      />
    </Screen>
  );
}
