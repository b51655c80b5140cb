import type { ReactNode } from 'react';
import { DiagnosticsSwitch } from '@/components/DiagnosticsSwitch';
import { ActionRow, RowGroup } from '@/components/Rows';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function DiagnosticsSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowGroup title="Help improve Huefelt">
      <DiagnosticsSwitch />
      <ActionRow
        opens
        icon="text-box-search-outline"
        title="Diagnostics"
        help="See exactly what is recorded"
        onPress={() => navigation.navigate('Diagnostics')}
      />
    </RowGroup>
  );
}
