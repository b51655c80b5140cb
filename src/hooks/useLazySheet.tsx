import {
  startTransition,
  Suspense,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';

/**
 * A sheet made with `lazy`, so that its libraries stay out of the launch. Gives
 * what to render, and the function that opens it.
 */
export function useLazySheet<Props extends { onClose: () => void }>(
  LazySheet: ComponentType<Props>,
  props: Omit<Props, 'onClose'>,
): [sheet: ReactNode, open: () => void] {
  const [isOpen, setOpen] = useState(false);
  const onClose = (): void => setOpen(false);
  return [
    <Suspense>
      {isOpen && <LazySheet {...({ ...props, onClose } as Props)} />}
    </Suspense>,
    // Outside a transition, React would hold its first showing back by 300 ms.
    () => startTransition(() => setOpen(true)),
  ];
}
