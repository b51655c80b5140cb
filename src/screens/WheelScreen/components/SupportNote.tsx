import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InfoRow, RowGroup } from '@/components/Rows';

export function SupportNote(): ReactNode {
  return (
    <View accessible role="alert" aria-live="polite">
      <RowGroup>
        <InfoRow
          icon="hand-heart-outline"
          title="You don't have to carry this alone"
          help="If you might hurt yourself, call your local emergency number or a crisis line now, or tell someone you trust."
        />
      </RowGroup>
    </View>
  );
}
