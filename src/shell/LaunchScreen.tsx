import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useStorage } from '@/hooks/useStorage';
import { UpgradeProgress } from '@/screens/StorageScreen/UpgradeProgress';

/** In milliseconds. A quicker launch shows nothing, so that nothing flashes. */
const SHOW_AFTER = 1000;

/** Blank for an ordinary launch. A slow one shows an upgrade's progress, or else a spinner. */
export function LaunchScreen(): ReactNode {
  const { colors } = useTheme();
  const { upgrade } = useStorage();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SHOW_AFTER);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) {
    return null;
  }
  return upgrade ? (
    <UpgradeProgress fraction={upgrade.progress} />
  ) : (
    <ActivityIndicator
      aria-label="Opening your journal"
      size="large"
      color={colors.accent}
      style={StyleSheet.absoluteFill}
    />
  );
}
