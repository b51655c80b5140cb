import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { Emotion } from '@/types/emotion';
import { childrenOf } from '@/utils/emotions/catalogue';
import { useArrivalFocus } from '../hooks/useArrivalFocus';
import type { Wheel } from '../hooks/useWheel';

interface Props extends Omit<TouchableProps, 'onPress'> {
  wheel: Wheel;
  option: Emotion;
}

const buttonIdOf = ({ id }: Emotion): string => `wheel-${id}`;

/** A choice on the first two levels. A screen reader describes a secondary by its two leaves. */
export function OptionButton({ wheel, option, ...rest }: Props): ReactNode {
  const leaves = option.level === 2 ? childrenOf(option.id) : undefined;
  return (
    <Touchable
      {...rest}
      ref={useArrivalFocus(option.id === wheel.focusId)}
      id={buttonIdOf(option)}
      aria-label={option.name}
      aria-describedby={leaves?.map(buttonIdOf).join(' ')}
      accessibilityHint={leaves?.map(({ name }) => name).join(' or ')}
      onPress={() => wheel.choose(option.id)}
    />
  );
}
