import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

interface Props {
  title: string;
  reason?: string;
}

/** Something that stands in the way of Save. A screen reader announces it. */
export function Warning({ title, reason = '' }: Props): ReactNode {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${reason}`);
  }, [reason, title]);

  return (
    <View
      accessible
      role="alert"
      style={[styles.warning, { backgroundColor: colors.errorSoft }]}
    >
      <Icon name="alert-circle" size={18} tone="error" />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {reason !== '' && <Text variant="small">{reason}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
