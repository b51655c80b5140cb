import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Wheel } from '../hooks/useWheel';

/** What the hardware button, the browser's button and the swipe send. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * Makes the system's ways back go up a level. It is a component of its own because
 * `usePreventRemove` draws its caller again whenever any screen's guard changes.
 */
export function BackGoesUp({ wheel }: { wheel: Wheel }): null {
  const navigation = useNavigation();
  usePreventRemove(wheel.level > 1, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      wheel.back();
    } else {
      navigation.dispatch(action);
    }
  });
  return null;
}
