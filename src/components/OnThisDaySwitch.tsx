import type { ReactNode } from 'react';
import { useSetting } from '@/hooks/useSetting';
import { SwitchRow } from './Rows';

/** The switch for Home's "On this day" row. */
export function OnThisDaySwitch(): ReactNode {
  const [isShown, setShown] = useSetting('showOnThisDay');
  return (
    <SwitchRow
      icon="history"
      title="On this day"
      help="A row on Home, when earlier years have entries for the date"
      value={isShown}
      onChange={setShown}
    />
  );
}
