import { useState, type RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { Emotion } from '@/types/emotion';
import type {
  AllParams,
  ChosenFeeling,
  EntryRoute,
  ScreenProps,
} from '@/types/navigation';
import {
  childrenOf,
  descendantsOf,
  emotionOf,
  isLeafId,
  PRIMARIES,
} from '@/utils/emotions/catalogue';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export interface Wheel {
  /** The emotion that has been opened, or null on the first level. */
  branch: Emotion | null;
  level: 1 | 2 | 3;
  /** What can be chosen. Under a primary, each secondary is followed by its two leaves. */
  options: Emotion[];
  /** The option that takes the focus: the one that Back has just left, or else the first. */
  focusId: string | undefined;
  /** Leaves the focus to the finder, while the ring comes and goes under it. */
  releaseFocus(): void;
  /** Must see every touch on the options, so that `choose` can tell a double tap. */
  noteTouch(event: GestureResponderEvent): false;
  /** Opens a branch, or finishes with a leaf. */
  choose(emotionId: string): void;
  /** Hands a leaf to the screen that asked for it, or else to a new entry. */
  finish(feeling: ChosenFeeling, via: EntryRoute): void;
  /** Goes up a level, or from the first one closes the wheel. */
  back(): void;
}

export type WheelProps = NonNullable<AllParams['Wheel']> & {
  navigation: RefObject<ScreenProps<'Wheel'>['navigation']>;
};

export function useWheel({
  navigation,
  date,
  purpose,
  from,
}: WheelProps): Wheel {
  const { haptics } = useServices();
  const { noteTouch, allowsChoice } = useDoubleTapGuard();
  const [{ branchId, focusId }, setPlace] = useState<{
    branchId: string | null;
    focusId?: string;
  }>({ branchId: null, focusId: PRIMARIES[0]?.id });
  const branch = branchId ? emotionOf(branchId) : null;

  const back = (): void => {
    if (branch) {
      setPlace({ branchId: branch.parentId, focusId: branch.id });
    } else {
      navigation.current.goBack();
    }
  };

  const finish: Wheel['finish'] = (feeling, via) => {
    haptics.selection();
    if (purpose === 'change') {
      navigation.current.popTo('Entry', { changed: feeling }, { merge: true });
    } else if (purpose === 'add') {
      navigation.current.popTo('Entry', { added: feeling }, { merge: true });
    } else if (purpose === 'match') {
      navigation.current.popTo('Import', { matched: feeling }, { merge: true });
    } else {
      // The wheel stays underneath as it is, for Back to return to.
      navigation.current.navigate('Entry', {
        ...feeling,
        date,
        via: from ?? via,
      });
    }
  };

  return {
    branch,
    level: ((branch?.level ?? 0) + 1) as Wheel['level'],
    options: branch ? descendantsOf(branch.id) : PRIMARIES,
    focusId,
    releaseFocus: () => setPlace({ branchId }),
    noteTouch,
    back,
    finish,
    choose(emotionId) {
      if (!allowsChoice()) {
        return;
      }
      if (isLeafId(emotionId)) {
        finish({ emotionId }, 'wheel');
      } else {
        haptics.selection();
        setPlace({
          branchId: emotionId,
          focusId: childrenOf(emotionId)[0]?.id,
        });
      }
    },
  };
}
