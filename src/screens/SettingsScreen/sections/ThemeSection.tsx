import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Segments } from '@/components/Segments';
import { useSetting } from '@/hooks/useSetting';
import { space } from '@/theme';

const CHOICES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSection(): ReactNode {
  const [theme, setTheme] = useSetting('theme');
  return (
    <View style={styles.section}>
      <SectionLabel>Theme</SectionLabel>
      <Segments
        label="Theme"
        options={CHOICES}
        value={theme}
        onChange={setTheme}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
