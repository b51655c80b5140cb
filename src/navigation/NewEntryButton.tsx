import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, size } from '@/theme';

/** The "+" in the middle of the tab bar. */
export const NewEntryButton = memo((): ReactNode => {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label="New entry"
      onPress={() => navigation.navigate('Wheel')}
      style={styles.button}
    >
      <BrandGradient />
      <Icon name="plus" size={28} tone="onBrand" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    top: (size.tabBar - size.fab) / 2,
    alignSelf: 'center',
    width: size.fab,
    height: size.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
    outlineOffset: 0,
  },
});
