import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { space } from '@/theme';

/** A section's label, set a little apart from the card above it. */
export function SectionHeading({ children }: PropsWithChildren): ReactNode {
  return <SectionLabel style={styles.heading}>{children}</SectionLabel>;
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});
