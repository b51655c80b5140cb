import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, type IconName, type Palette } from '@/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: keyof Palette;
}

export function IconButton({
  icon,
  label,
  tone,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
