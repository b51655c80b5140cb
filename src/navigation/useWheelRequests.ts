import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { goHome } from '@/hooks/useGoHome';
import type { AllParams, OutsideRoute } from '@/types/navigation';

/** The screens that hold work which is not yet saved. */
const FORMS = ['Entry', 'Import'];

type Navigation = NavigationContainerRef<AllParams>;

function openWheelOverHome(navigation: Navigation, from: OutsideRoute): void {
  const routes = navigation.getRootState()?.routes ?? [];
  if (!routes.some(({ name }) => FORMS.includes(name))) {
    goHome(navigation);
    navigation.navigate('Wheel', { from });
  }
}

/**
 * Opens the wheel for a reminder, a shortcut or a link, unless a form is open.
 * It starts when the result is called, once the navigator is ready.
 */
export function useWheelRequests(navigation: Navigation): () => void {
  const { wheelRequests } = useServices();
  const unsubscribe = useRef<() => void>(undefined);
  useEffect(() => () => unsubscribe.current?.(), []);
  return () => {
    unsubscribe.current = wheelRequests.subscribe(from =>
      openWheelOverHome(navigation, from),
    );
  };
}
