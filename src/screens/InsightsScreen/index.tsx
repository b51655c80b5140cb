import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJournal } from '@/hooks/useJournal';
import { subtitleOf } from '@/utils/text/subtitleOf';
import { JournalInsights } from './JournalInsights';

export function InsightsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const overview = useJournal('overview', [], { subscribed: useIsFocused() });
  const { firstDate, lastDate } = overview.data ?? {};
  if (overview.isSuccess && firstDate && lastDate) {
    return <JournalInsights firstDate={firstDate} lastDate={lastDate} />;
  }
  return (
    <Screen>
      <Header
        title="Insights"
        subtitle={subtitleOf(overview, () => 'No entries')}
      />
      <ScreenBody>
        {overview.isError && <LoadFailed query={overview} />}
        {overview.isSuccess && (
          <EmptyState
            title="Log entries to see your vocabulary"
            help="You will see the feelings you name most, those you have never named, and what goes with them."
          >
            <Button
              icon="plus"
              label="Log a feeling"
              onPress={() => navigation.navigate('Wheel')}
            />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
