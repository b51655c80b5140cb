import { memo, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DayCell } from '@/types/journal';
import { describeDays } from '@/utils/grid/describeDays';
import { countOf } from '@/utils/time/format';
import {
  YearSwitcher,
  type YearSwitcherProps,
} from '../components/YearSwitcher';

/** The narrowest screen whose header has room for the whole subtitle. */
const ROOMY = 360;

/** Home's subtitle, for a screen of this width. */
export function describeYear(cells: DayCell[], width: number): string {
  if (cells.length === 0) {
    return width < ROOMY ? 'No entries' : 'Every day gets a colour';
  }
  return width < ROOMY ? countOf(cells.length, 'day') : describeDays(cells);
}

export const HomeHeader = memo(
  ({
    subtitle,
    ...years
  }: YearSwitcherProps & { subtitle: string }): ReactNode => {
    const navigation = useAppNavigation();
    const { year } = years;
    return (
      <Header title="Year in Pixels" subtitle={subtitle}>
        <IconButton
          icon="share-variant-outline"
          label="Share year"
          tone="accent"
          onPress={() => navigation.navigate('YearPicture', { year })}
        />
        <YearSwitcher {...years} />
      </Header>
    );
  },
);
