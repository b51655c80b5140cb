import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/Rows';

export function SupportNote(): ReactNode {
  return (
    <Card accessible role="alert" aria-live="polite">
      <InfoRow
        icon="hand-heart-outline"
        title="You don't have to carry this alone"
        help="If you might hurt yourself, call your local emergency number or a crisis line now, or tell someone you trust."
      />
    </Card>
  );
}
