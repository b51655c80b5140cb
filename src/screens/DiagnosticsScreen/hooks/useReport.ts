import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import type { DiagnosticsState } from '@/services/diagnostics/types';

interface Report extends DiagnosticsState {
  destination: string | null;
  isSharing: boolean;
  share(): void;
  clear(): void;
}

export function useReport(): Report {
  const { diagnostics } = useServices();
  const toast = useToast();
  const sharing = useAction(diagnostics.share);
  useFocusEffect(diagnostics.flush);

  return {
    ...useStore(diagnostics.state),
    destination: diagnostics.destination,
    isSharing: sharing.isPending,
    share: sharing.mutate,
    clear() {
      diagnostics.clear();
      toast({ text: 'Report cleared' });
    },
  };
}
