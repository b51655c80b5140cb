import type { ReactNode } from 'react';
import { explainNoFindings, MOST_FINDINGS } from '@/utils/patterns/wording';
import { FindingCard } from '../components/FindingCard';
import { NothingCard } from '../components/NothingCard';
import { SectionHeading } from '../components/SectionHeading';
import type { PatternSectionProps } from './types';

export function WhatStandsOut({
  period,
  patterns,
  onOpen,
}: PatternSectionProps): ReactNode {
  return (
    <>
      <SectionHeading>What stands out</SectionHeading>
      {patterns.findings.length === 0 && (
        <NothingCard
          title="Nothing stands out in this period"
          help={explainNoFindings(patterns)}
          period={period}
        />
      )}
      {patterns.findings.slice(0, MOST_FINDINGS).map((finding, rank) => (
        <FindingCard key={rank} finding={finding} onOpen={onOpen} />
      ))}
    </>
  );
}
