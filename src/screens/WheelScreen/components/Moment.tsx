import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import type { WheelPurpose } from '@/types/navigation';
import type { LocalDate } from '@/types/time';
import { formatDate, formatTime } from '@/utils/time/format';
import { stampAt } from '@/utils/time/stamps';

const clockTime = (): string => formatTime(stampAt(Date.now()));

function Clock(): ReactNode {
  const [time, setTime] = useState(clockTime);
  useFocusEffect(
    useCallback(() => {
      setTime(clockTime());
      const timer = setInterval(() => setTime(clockTime()), 1000);
      return () => clearInterval(timer);
    }, []),
  );
  return time;
}

export interface Occasion {
  /** The day to log for, unless it is today. */
  pastDate?: LocalDate;
  purpose?: WheelPurpose;
}

const PURPOSE_LABELS: Record<WheelPurpose, string> = {
  change: 'Choose\nagain',
  add: 'One\nmore',
  match: 'Closest\nmatch',
};

/** In the middle of the first ring: what the feeling is being named for. */
export function Moment({
  pastDate,
  purpose,
  width,
}: Occasion & { width: number }): ReactNode {
  return (
    <Text variant="title" centered style={[styles.moment, { width }]}>
      {purpose ? (
        PURPOSE_LABELS[purpose]
      ) : (
        <>
          {pastDate ? 'That day\n' : 'Right now\n'}
          <Text variant="small" tone="textSecondary">
            {pastDate ? formatDate(pastDate, 'short') : <Clock />}
          </Text>
        </>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ moment: { position: 'absolute' } });
