import type { ReactNode } from 'react';
import { useDiagnosticsSwitch } from '@/hooks/useDiagnosticsSwitch';
import { SwitchRow } from './Rows';

export function DiagnosticsSwitch(): ReactNode {
  const [enabled, setEnabled] = useDiagnosticsSwitch();
  return (
    <SwitchRow
      icon="pulse"
      title="Share diagnostics"
      help="Crashes and feature counts"
      value={enabled}
      onChange={setEnabled}
    />
  );
}
