import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Unlike Paper's portal, a `Modal` holds the focus and closes on Escape as well
 * as on the hardware back button.
 */
export function ModalLayer({ label, onDismiss, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
