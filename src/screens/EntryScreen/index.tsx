import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';
import { EntryForm } from './EntryForm';
import { useOpening } from './hooks/useOpening';

export function EntryScreen({
  navigation,
  route: { params },
}: ScreenProps<'Entry'>): ReactNode {
  const opening = useOpening(params);
  if (opening.data) {
    return <EntryForm opening={opening.data} params={params} />;
  }
  return (
    <Screen>
      <Header
        title={params.entryId ? 'Entry' : 'New entry'}
        subtitle={opening.isPending ? 'Opening…' : 'Nothing to show'}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        {opening.isError && <LoadFailed query={opening} />}
        {opening.data === null && (
          <EmptyState
            icon="file-hidden"
            title="This entry is no longer here"
            help="It was deleted, or it was a draft that has been discarded."
          >
            <Button kind="outline" label="Close" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
