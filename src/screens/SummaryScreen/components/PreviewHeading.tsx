import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { space } from '@/theme';

export function PreviewHeading({ children }: PropsWithChildren): ReactNode {
  return (
    <SectionLabel
      aria-level={3}
      variant="title"
      tone="text"
      style={styles.heading}
    >
      {children}
    </SectionLabel>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md },
});
