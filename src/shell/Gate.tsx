import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { LockScreen } from '@/screens/LockScreen';
import { StorageScreen } from '@/screens/StorageScreen';
import { Cover } from './Cover';
import { LaunchScreen } from './LaunchScreen';

/** Empties the query cache after a storage problem, since what it holds may be of another journal. */
function useQueryReset(): void {
  const { storage } = useServices();
  const client = useQueryClient();
  useEffect(
    () =>
      storage.state.subscribe((_, before) => {
        if (before.status !== 'open' && before.status !== 'opening') {
          void client.resetQueries();
        }
      }),
    [client, storage],
  );
}

function Guarded({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const storage = useStore(services.storage.state, ({ status }) => status);
  const isDamageShown = useStore(
    services.storage.state,
    ({ damageNotice }) => damageNotice === 'shown',
  );
  const lock = useStore(services.lock.state, ({ status }) => status);

  if (storage === 'elsewhere' || storage === 'refused') {
    return <StorageScreen problem={storage} />;
  }
  if (storage === 'opening' || lock === 'checking') {
    return <LaunchScreen />;
  }
  if (lock === 'locked') {
    return <LockScreen />;
  }
  if (storage !== 'open') {
    return <StorageScreen problem={storage} />;
  }
  return isDamageShown ? <StorageScreen problem="unreadable" /> : children;
}

/** Mounts its children only while the journal is open and unlocked. */
export function Gate({ children }: PropsWithChildren): ReactNode {
  useQueryReset();
  return (
    <>
      <Guarded>{children}</Guarded>
      <Cover />
    </>
  );
}
