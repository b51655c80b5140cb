import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { SupportCard } from '@/components/SupportCard';
import { isPleasant } from '@/utils/emotions/sides';
import type { Found } from '@/utils/finder';
import { LeafCard } from '../components/LeafCard';
import type { Finder } from '../hooks/useFinder';
import { Leaves } from './Leaves';

/** No list knows every wording, so support is a tap away from any sentence that was not plainly pleasant. */
function mayWantSupport({ text, found }: Finder): boolean {
  const leafIds = found?.map(({ leafId }) => leafId) ?? [];
  const isSentence = text.trim().split(/\s+/).length > 2;
  return (
    leafIds.includes('helpless') || (isSentence && !leafIds.some(isPleasant))
  );
}

interface Props {
  finder: Finder;
  onChoose: (leaf: Found) => void;
}

/** What the finder has for the typed text: the nearest leaves, and support where it may be needed. */
export function FinderAnswer({ finder, onChoose }: Props): ReactNode {
  const [isAsked, setIsAsked] = useState(false);
  const leaves = finder.found ?? [];

  if (finder.needsSupport) {
    return (
      <>
        <SupportCard
          title="That sounds very heavy"
          assurance="Huefelt does not store or send what you typed."
        />
        {leaves.length > 0 && (
          <SectionLabel>If you want to name it</SectionLabel>
        )}
        {/* This is no moment for a tally. */}
        {leaves.map(leaf => (
          <LeafCard
            key={leaf.leafId}
            {...leaf}
            onPress={() => onChoose(leaf)}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <Leaves leaves={leaves} onChoose={onChoose} />
      {(isAsked || mayWantSupport(finder)) && (
        <Button
          kind="text"
          label="Need to talk to someone?"
          aria-expanded={isAsked}
          onPress={() => setIsAsked(!isAsked)}
        />
      )}
      {isAsked && <SupportCard />}
    </>
  );
}
