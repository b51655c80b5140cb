import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius } from '@/theme';
import type { DateRange } from '@/types/time';
import { IconButton } from './IconButton';

interface Props {
  unit: 'day' | 'month' | 'year' | '30 days';
  /** What is shown, in words. */
  name: string;
  shown: DateRange;
  reachable: DateRange;
  onStep: (step: -1 | 1) => void;
  /** Between the two arrows. */
  children?: ReactNode;
}

/** Previous and next, for a header. */
export function Stepper({
  unit,
  name,
  shown,
  reachable,
  onStep,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(name);
  return (
    <View style={[styles.pill, { backgroundColor: colors.card }]}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        disabled={shown.from <= reachable.from}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        disabled={shown.to >= reachable.to}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
  },
});
