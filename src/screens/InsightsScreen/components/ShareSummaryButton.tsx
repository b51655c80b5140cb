import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DateRange } from '@/types/time';

export function ShareSummaryButton({ range }: { range: DateRange }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      kind="outline"
      icon="file-document-outline"
      label="Share summary"
      onPress={() => navigation.navigate('Summary', range)}
    />
  );
}
