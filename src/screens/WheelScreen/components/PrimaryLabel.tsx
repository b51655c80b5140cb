import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { lookOf } from '@/theme';
import type { Emotion } from '@/types/emotion';

interface Props {
  primary: Emotion;
  /** Uses the smaller type. */
  tight?: boolean;
  /** Lets the name be wider than its button. */
  width?: number;
}

/** A primary's icon and name, for a ground of its own colour. */
export function PrimaryLabel({ primary, tight, width }: Props): ReactNode {
  const { icon, onColor: color } = lookOf(primary.id);
  return (
    <>
      <Icon name={icon} size={tight ? 22 : 28} color={color} />
      <Text
        variant={tight ? 'label' : 'title'}
        centered
        style={{ color, width }}
      >
        {primary.name}
      </Text>
    </>
  );
}
