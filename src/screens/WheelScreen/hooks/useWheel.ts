import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Emotion } from '@/types/emotion';
import type { EntryRoute, ScreenProps } from '@/types/navigation';
import { childrenOf, emotionOf, isLeafId, PRIMARIES } from '@/utils/emotions';

/** What the hardware button, the browser's button and the swipe send. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

export interface Wheel {
  /** The emotion whose children are showing, or null on the first level. */
  branch: Emotion | null;
  options: Emotion[];
  /** The option that Back has just left, or else the first. */
  focusId: string | undefined;
  choose(emotionId: string, via?: EntryRoute): void;
  /** Goes up a level, or from the first one closes the wheel. */
  back(): void;
}

export function useWheel({ navigation, route }: ScreenProps<'Wheel'>): Wheel {
  const { haptics } = useServices();
  const [{ branchId, leftId }, setPlace] = useState<{
    branchId: string | null;
    leftId?: string;
  }>({ branchId: null });
  const branch = branchId ? emotionOf(branchId) : null;
  const options = branch ? childrenOf(branch.id) : PRIMARIES;

  const back = (): void => {
    if (branch) {
      setPlace({ branchId: branch.parentId, leftId: branch.id });
    } else {
      navigation.goBack();
    }
  };

  usePreventRemove(branch !== null, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      back();
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    branch,
    options,
    focusId: leftId ?? options[0]?.id,
    back,
    choose(emotionId, via = 'wheel') {
      const { date, changing } = route.params ?? {};
      haptics.selection();
      if (!isLeafId(emotionId)) {
        setPlace({ branchId: emotionId });
      } else if (changing) {
        navigation.popTo('Entry', { emotionId }, { merge: true });
      } else {
        navigation.replace('Entry', { emotionId, date, via });
      }
    },
  };
}
