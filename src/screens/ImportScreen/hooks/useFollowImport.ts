import { findFocusedRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '@/contexts/ToastContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useImportFlow, useImportState } from '@/hooks/useImportFlow';
import { useGoHome } from '@/hooks/useGoHome';
import { yearOf } from '@/utils/time/calendar';
import { describeResult } from '../mergeWords';

/** Opens the import screen when a file needs it, and shows what a finished import did. */
export function useFollowImport(): void {
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  const toast = useToast();
  const { close, state } = useImportFlow();
  const isDone = useImportState(({ step }) => step?.name === 'done');
  const needsScreen = useImportState(
    ({ table, matching }) => !!(table ?? matching),
  );

  useEffect(() => {
    if (needsScreen && !isDone) {
      navigation.navigate('Import');
    }
  }, [needsScreen, isDone, navigation]);

  useEffect(() => {
    const { step } = state.getState();
    if (step?.name !== 'done') {
      return;
    }
    // An export or a backup that was imported from Settings leaves the user there.
    const screen = findFocusedRoute(navigation.getState())?.name ?? '';
    const { lastDate } = step.summary;
    if (lastDate && (needsScreen || !screen.startsWith('Settings'))) {
      goHome({ year: yearOf(lastDate) });
    }
    toast({ text: describeResult(step.summary) });
    close();
  });
}
