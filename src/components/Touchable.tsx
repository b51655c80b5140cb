import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress: () => void;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** In a browser, `Pressable` answers the space bar only for buttons. */
function spaceBarProps(role: Role, onPress: () => void): object | null {
  if (Platform.OS !== 'web' || role === 'button') {
    return null;
  }
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === ' ') {
        event.preventDefault();
        if (!event.repeat) {
          onPress();
        }
      }
    },
  };
}

/** The base of every control: it has a role, and dims when pressed or disabled. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...rest}
      {...(disabled ? null : spaceBarProps(role, onPress))}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
