import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import type { ScreenProps } from '@/types/navigation';
import { EntryForm } from './EntryForm';
import { useInitialForm } from './hooks/useInitialForm';

/** The entry form, or why it cannot be shown. */
export function EntryScreen({
  navigation,
  route: { params },
}: ScreenProps<'Entry'>): ReactNode {
  const initial = useInitialForm(params);
  if (initial.data) {
    return <EntryForm initial={initial.data} params={params} />;
  }
  return (
    <Screen>
      <Header
        title={params.entryId ? 'Entry' : 'New entry'}
        subtitle={initial.isPending ? 'Opening…' : 'Nothing to show'}
        onBack={navigation.goBack}
      />
      <ScreenBody>
        {initial.isError && <LoadFailed query={initial} />}
        {initial.data === null && (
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
