import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';
import { useReport } from './hooks/useReport';
import { NeverIncluded } from './sections/NeverIncluded';
import { Recorded } from './sections/Recorded';
import { Sharing } from './sections/Sharing';

export function DiagnosticsScreen({
  navigation,
}: ScreenProps<'Diagnostics'>): ReactNode {
  const { enabled, destination, tallies, isSharing, share, clear } =
    useReport();
  return (
    <Screen>
      <Header
        title="Diagnostics"
        subtitle="Nothing here says who you are"
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <Sharing enabled={enabled} destination={destination} />
        <NeverIncluded />
        {tallies.length > 0 ? (
          <>
            <Recorded tallies={tallies} />
            <Button
              kind="outline"
              icon="share-variant-outline"
              label="Share report"
              busy={isSharing}
              onPress={share}
            />
            <Button kind="text" label="Clear report" onPress={clear} />
          </>
        ) : (
          <EmptyState
            icon="text-box-check-outline"
            title="Nothing recorded"
            help={
              enabled
                ? 'Counts will show here as you use Huefelt.'
                : 'Diagnostics are off, and whatever had been recorded is erased.'
            }
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
