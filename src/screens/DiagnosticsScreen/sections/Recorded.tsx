import type { ReactNode } from 'react';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { KEPT_DAYS } from '@/services/diagnostics/tallies';
import type { Tally } from '@/services/diagnostics/types';
import { countOf, formatDate } from '@/utils/time/format';
import { Fold } from '../components/Fold';
import { Payload } from '../components/Payload';
import { Topics } from '../components/Topics';
import { buildsOf, crashesOf, daysOf, usageOn } from '../summarise';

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
      {daysOf(tallies).map((day, index) => (
        <Fold
          key={day}
          icon="calendar-blank-outline"
          title={formatDate(day, 'day')}
          startsOpen={index === 0}
        >
          <Topics topics={usageOn(day, tallies)} />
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
        Recorded by {buildsOf(tallies)}. Days follow universal time, not your
        own, and each is erased after {KEPT_DAYS} days.
      </Text>
    </>
  );
}
