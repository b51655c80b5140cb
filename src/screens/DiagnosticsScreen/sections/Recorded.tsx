import type { ReactNode } from 'react';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { KEPT_WEEKS } from '@/services/diagnostics/tallies';
import type { Tally } from '@/services/diagnostics/types';
import { countOf } from '@/utils/time/format';
import { Fold } from '../components/Fold';
import { Payload } from '../components/Payload';
import { Topics } from '../components/Topics';
import {
  buildsOf,
  countedWeeks,
  crashesOf,
  usageIn,
  weekName,
} from '../summarise';

export function Recorded({ tallies }: { tallies: Tally[] }): ReactNode {
  const crashes = crashesOf(tallies);
  return (
    <>
      <SectionLabel>Exactly what is recorded</SectionLabel>
      {crashes.length > 0 && (
        <Fold
          icon="alert-circle-outline"
          title={countOf(crashes.length, 'problem')}
        >
          <Topics topics={crashes} />
        </Fold>
      )}
      {countedWeeks(tallies).map((week, index) => (
        <Fold
          key={week}
          icon="calendar-blank-outline"
          title={weekName(week)}
          startsOpen={index === 0}
        >
          <Topics topics={usageIn(week, tallies)} />
        </Fold>
      ))}
      <Fold
        icon="code-braces"
        title="Exact payload"
        help="The report, letter for letter"
      >
        <Payload tallies={tallies} />
      </Fold>
      <Text variant="small" tone="textSecondary">
        Recorded by {buildsOf(tallies)}. Weeks follow universal time, not your
        own, and only the last {KEPT_WEEKS} are kept.
      </Text>
    </>
  );
}
