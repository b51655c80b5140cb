import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { countNamed } from '@/utils/patterns/insights';
import { useInsights } from './hooks/useInsights';
import { MostNamed } from './sections/MostNamed';
import { NeverNamed } from './sections/NeverNamed';
import { Vocabulary } from './sections/Vocabulary';

export function InsightsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const insights = useInsights();
  const { allTime } = insights;
  const hasEntries = countNamed(allTime.data ?? {}) > 0;
  return (
    <Screen>
      <Header
        title="Insights"
        subtitle="Your emotional vocabulary"
        icon="chart-box"
      />
      <ScreenBody key={String(hasEntries)}>
        {allTime.isError && <LoadFailed query={allTime} />}
        {allTime.isSuccess &&
          (hasEntries ? (
            <>
              <Vocabulary counts={allTime.data} />
              <MostNamed {...insights} />
              <NeverNamed counts={allTime.data} />
            </>
          ) : (
            <EmptyState
              title="Log entries to see your vocabulary"
              help="You will see the feelings you name most, and those you have never named."
            >
              <Button
                icon="plus"
                label="Log a feeling"
                onPress={() => navigation.navigate('Wheel')}
              />
            </EmptyState>
          ))}
      </ScreenBody>
    </Screen>
  );
}
