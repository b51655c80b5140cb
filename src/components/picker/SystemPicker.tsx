import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { space } from '@/theme';
import { Sheet } from '../Sheet';
import { fromPicker, toPicker } from './pickerDates';
import type { SystemPickerProps } from './types';

/** iOS's calendar or time wheels in a sheet, open for as long as it is rendered. */
export function SystemPicker(props: SystemPickerProps): ReactNode {
  const { mode, label, value, onChange, onClose } = props;
  const { colors, dark } = useTheme();
  const dates = toPicker(props);

  // iOS does not report a tap on what is already selected, so an empty field takes it.
  useEffect(() => {
    if (value === null) {
      onChange(fromPicker(mode, dates.value));
    }
  });

  return (
    <Sheet title={label} onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.body}>
        <DateTimePicker
          {...dates}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_, picked) => onChange(fromPicker(mode, picked))}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', paddingBottom: space.lg },
});
