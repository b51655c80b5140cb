import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

const SPINNER_AFTER = 1000;

/** Blank for an ordinary launch, with a spinner for a migration or a check of the whole file. */
export function LaunchScreen(): ReactNode {
  const { colors } = useTheme();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER);
    return () => clearTimeout(timer);
  }, []);

  return (
    isSlow && (
      <ActivityIndicator
        aria-label="Opening your journal"
        size="large"
        color={colors.accent}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
