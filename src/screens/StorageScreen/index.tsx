import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonKind, type ButtonProps } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useStorage } from '@/hooks/useStorage';
import { noticeFor, type Problem, type Remedy } from './notices';

const BY_RANK: ButtonKind[] = ['primary', 'outline', 'text'];

/** Stands in for the app when something is wrong with the journal's file, and offers what may help. */
export function StorageScreen({ problem }: { problem: Problem }): ReactNode {
  const storage = useStorage();
  const { dismissDamage, retry, shareFile, startAfresh } = storage;
  const [isConfirming, setConfirming] = useState(false);
  const share = useMutation({ mutationFn: () => shareFile() });
  const { icon, title, help, remedies } = noticeFor(problem, storage);

  const buttons: Record<Remedy, ButtonProps> = {
    retry: { label: 'Try again', onPress: retry },
    carryOn: { label: 'Carry on', onPress: dismissDamage },
    afresh: { label: 'Start afresh', onPress: () => setConfirming(true) },
    share: {
      label: 'Share the file',
      busy: share.isPending,
      onPress: () => share.mutate(),
    },
  };

  return (
    <Screen>
      <Header
        title="Huefelt"
        subtitle={
          problem === 'unreadable'
            ? 'About your journal'
            : 'Your journal is not open here'
        }
        icon="book-outline"
      />
      <ScreenBody>
        <EmptyState icon={icon} title={title} help={help}>
          {remedies.map((remedy, rank) => (
            <Button key={remedy} kind={BY_RANK[rank]} {...buttons[remedy]} />
          ))}
          {share.isError && (
            <Text role="alert" aria-live="polite" tone="error" centered>
              The file could not be shared.
            </Text>
          )}
        </EmptyState>
      </ScreenBody>
      {isConfirming && (
        <Dialog
          icon="book-plus-outline"
          title="Start an empty journal?"
          message="Huefelt will stop using the old file, but will keep it. You can share or delete it in Settings."
          confirm={{ label: 'Start afresh', onPress: startAfresh }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
