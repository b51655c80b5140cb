import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/hooks/themedStyles';

/** A hairline between two rows. */
export function Divider(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
