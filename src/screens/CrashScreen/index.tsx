import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDiagnosticsEnabled } from '@/hooks/useDiagnosticsEnabled';
import { useShareReport } from './hooks/useShareReport';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const isRecorded = useDiagnosticsEnabled();
  const share = useShareReport();
  return (
    <Screen>
      <Header
        title="Huefelt"
        subtitle="Your journal is safe"
        icon="shield-check"
      />
      <ScreenBody>
        <EmptyState
          icon="weather-partly-cloudy"
          title="Something went wrong"
          help="It was nothing you did. Your entries, and anything you were writing, are still here."
        >
          <Button label="Try again" onPress={onRetry} />
          {isRecorded && (
            <Button
              kind="outline"
              icon="share-variant-outline"
              label="Share report"
              busy={share.isPending}
              onPress={share.mutate}
            />
          )}
          {share.isError && (
            <Text role="alert" variant="small" tone="error" centered>
              The report could not be shared. It is kept in Settings, under
              Diagnostics.
            </Text>
          )}
          <Text variant="small" tone="textSecondary" centered>
            {isRecorded
              ? 'The report says where the app stopped. It holds nothing you wrote or felt.'
              : 'Diagnostics are off, so nothing about this was recorded.'}
          </Text>
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
