import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { lookOf, radius } from '@/theme';
import { primaryOf } from '@/utils/emotions/catalogue';
import { FAMILY_HUB, SIZE } from '@/utils/wheel/wedges';

interface Props {
  emotionId: string;
  /** Of the whole wheel. */
  diameter: number;
  hasName: boolean;
  isHeld: boolean;
}

/** The disc in the middle of a primary's wheel, with that primary's icon and name. */
export function FamilyHub({
  emotionId,
  diameter,
  hasName,
  isHeld,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = lookOf(emotionId);
  const side = (2 * FAMILY_HUB * diameter) / SIZE;
  return (
    <View
      aria-hidden
      style={[
        styles.hub,
        isHeld && styles.held,
        { width: side, height: side, backgroundColor: colors.card },
      ]}
    >
      <Icon name={icon} size={Math.max(20, side * 0.3)} color={color} />
      {hasName && (
        <Text variant={side < 75 ? 'captionStrong' : 'label'}>
          {primaryOf(emotionId).name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  held: { opacity: 0.65 },
});
