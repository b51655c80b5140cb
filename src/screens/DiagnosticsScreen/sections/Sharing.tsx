import type { ReactNode } from 'react';
import { DiagnosticsSwitch } from '@/components/DiagnosticsSwitch';
import { InfoRow, RowGroup } from '@/components/Rows';

interface Props {
  enabled: boolean;
  destination: string | null;
}

function whereItGoes({ enabled, destination }: Props): string {
  if (!enabled) {
    return 'Nowhere. Nothing is recorded or sent.';
  }
  return destination
    ? `To ${destination}: a crash when you next open Huefelt, and each week’s counts once the week is over.`
    : 'Nowhere. It stays on this device unless you share the report yourself.';
}

export function Sharing(props: Props): ReactNode {
  const isSent = props.enabled && props.destination;
  return (
    <RowGroup>
      <DiagnosticsSwitch />
      <InfoRow
        icon={isSent ? 'send-outline' : 'cellphone-lock'}
        title="Where it goes"
        help={whereItGoes(props)}
      />
    </RowGroup>
  );
}
