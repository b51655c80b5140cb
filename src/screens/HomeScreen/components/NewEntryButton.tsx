import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, size, space } from '@/theme';

export const NewEntryButton = memo((): ReactNode => {
  const { shadows } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label="New entry"
      onPress={() => navigation.navigate('Wheel')}
      style={[styles.button, { boxShadow: shadows.raised }]}
    >
      <View style={styles.face}>
        <BrandGradient />
        <Icon name="plus" size={28} tone="onBrand" />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    end: space.lg,
    bottom: space.lg,
    borderRadius: radius.pill,
    outlineOffset: 2,
  },
  face: {
    width: size.fab,
    height: size.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
