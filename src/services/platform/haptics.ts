import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '@/types/device';

export const haptics: Haptics = {
  selection: () => trigger('selection'),
  success: () => trigger('notificationSuccess'),
};
