import { useServices } from '@/contexts/ServicesContext';
import { useAction } from './useAction';
import { useDiagnosticsEnabled } from './useDiagnosticsEnabled';

export function useDiagnosticsSwitch(): [boolean, (enabled: boolean) => void] {
  const { mutate } = useAction(useServices().diagnostics.setEnabled);
  return [useDiagnosticsEnabled(), mutate];
}
