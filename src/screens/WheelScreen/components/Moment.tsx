import { useEffect, useState, type ReactNode } from 'react';
import { Text } from '@/components/Text';
import type { WheelPurpose } from '@/types/navigation';
import type { LocalDate } from '@/types/time';
import { formatDate, formatTime } from '@/utils/time/format';
import { stampAt } from '@/utils/time/stamps';

const clockTime = (): string => formatTime(stampAt(Date.now()));

function Clock(): ReactNode {
  const [time, setTime] = useState(clockTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(clockTime()), 1000);
    return () => clearInterval(timer);
  }, []);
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
export function Moment({ pastDate, purpose }: Occasion): ReactNode {
  return purpose ? (
    <Text variant="title" centered>
      {PURPOSE_LABELS[purpose]}
    </Text>
  ) : (
    <>
      <Text variant="title">{pastDate ? 'That day' : 'Right now'}</Text>
      <Text variant="small" tone="textSecondary" centered>
        {pastDate ? formatDate(pastDate, 'short') : <Clock />}
      </Text>
    </>
  );
}
