import type { ViewProps } from 'react-native';

export interface KeyframesProps extends ViewProps {
  property: 'scale' | 'translateY';
  /** Each is a fraction of the duration, and the property's value then. */
  frames: [offset: number, value: number][];
  duration: number;
  onEnd?: () => void;
}
