import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, type IconName } from '@/theme';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  diameter?: number;
  danger?: boolean;
}

export function IconCircle({ icon, diameter = 38, danger }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = danger ? colors.errorSoft : colors.accentSoft;
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(diameter * 0.56)}
        tone={danger ? 'error' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
