import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

/** The picture of a switch, inside a control that takes the presses. */
export function SwitchFace(props: {
  value: boolean;
  disabled?: boolean;
}): ReactNode {
  return (
    <View aria-hidden style={styles.picture}>
      <Switch {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
