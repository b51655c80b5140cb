import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Mark } from '@/components/Mark';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { TopLayer } from './TopLayer';

/** What the app switcher shows while the lock is on. */
export function Cover(): ReactNode {
  const { colors } = useTheme();
  const isShown = useStore(
    useServices().lock.state,
    ({ isCovered, status }) => isCovered && status === 'unlocked',
  );
  return (
    isShown && (
      <TopLayer>
        <View
          testID="cover"
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            { backgroundColor: colors.background },
          ]}
        >
          <Mark size={96} />
        </View>
      </TopLayer>
    )
  );
}

const styles = StyleSheet.create({
  // In a browser a `Modal` is at 9999.
  cover: { zIndex: 10_000, alignItems: 'center', justifyContent: 'center' },
});
