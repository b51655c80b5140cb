import type { StyleProp, TextStyle } from 'react-native';
import type { IconName, Palette } from '@/theme';

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** For a colour from outside the palette, such as an emotion's. */
  color?: string;
  style?: StyleProp<TextStyle>;
}
