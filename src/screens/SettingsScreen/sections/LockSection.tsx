import type { ReactNode } from 'react';
import { RowGroup, SwitchRow } from '@/components/Rows';
import { useAction } from '@/hooks/useAction';
import { useLock } from '@/hooks/useLock';
import { useLockObstacle } from '../hooks/useLockObstacle';

export function LockSection(): ReactNode {
  const { isEnabled, setEnabled } = useLock();
  const { mutate } = useAction(setEnabled);
  const obstacle = useLockObstacle();
  // A lock that is already on can still be turned off with the passcode.
  const hint = isEnabled ? null : obstacle;
  return (
    <RowGroup title="Lock">
      <SwitchRow
        icon="fingerprint"
        title="Biometric lock"
        help={hint ?? 'Asks at launch, and after a minute away'}
        value={isEnabled}
        disabled={hint !== null}
        onChange={mutate}
      />
    </RowGroup>
  );
}
