import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Emotion } from '@/types/emotion';
import type { EntryRoute, ScreenProps } from '@/types/navigation';
import {
  childrenOf,
  emotionOf,
  isLeafId,
  PRIMARIES,
} from '@/utils/emotions/catalogue';

/** What the hardware button, the browser's button and the swipe send. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

export interface Wheel {
  /** The emotion whose children are showing, or null on the first level. */
  branch: Emotion | null;
  options: Emotion[];
  /** The option that takes the focus: the one that Back has just left, or else the first. */
  focusId: string | undefined;
  /** Leaves the focus to the finder, while the ring comes and goes under it. */
  releaseFocus(): void;
  choose(emotionId: string, via?: EntryRoute): void;
  /** Goes up a level, or from the first one closes the wheel. */
  back(): void;
}

export function useWheel({ navigation, route }: ScreenProps<'Wheel'>): Wheel {
  const { haptics } = useServices();
  const [{ branchId, focusId }, setPlace] = useState<{
    branchId: string | null;
    focusId?: string;
  }>({ branchId: null, focusId: PRIMARIES[0]?.id });
  const branch = branchId ? emotionOf(branchId) : null;
  const options = branch ? childrenOf(branch.id) : PRIMARIES;

  const back = (): void => {
    if (branch) {
      setPlace({ branchId: branch.parentId, focusId: branch.id });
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
    focusId,
    releaseFocus: () => setPlace({ branchId }),
    back,
    choose(emotionId, via = 'wheel') {
      const { date, purpose, from } = route.params ?? {};
      haptics.selection();
      if (!isLeafId(emotionId)) {
        setPlace({
          branchId: emotionId,
          focusId: childrenOf(emotionId)[0]?.id,
        });
      } else if (purpose === 'change') {
        navigation.popTo('Entry', { changed: { emotionId } }, { merge: true });
      } else if (purpose === 'add') {
        navigation.popTo('Entry', { added: { emotionId } }, { merge: true });
      } else if (purpose === 'match') {
        navigation.popTo('Import', { matched: { emotionId } }, { merge: true });
      } else {
        navigation.navigate('Entry', { emotionId, date, via: from ?? via });
      }
    },
  };
}
