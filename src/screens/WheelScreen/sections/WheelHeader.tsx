import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import type { Emotion } from '@/types/emotion';
import type { WheelPurpose } from '@/types/navigation';
import { branchLabel } from '@/utils/emotions/catalogue';
import type { Occasion } from '../components/Moment';
import type { Wheel } from '../hooks/useWheel';

const PURPOSE_TITLES: Record<WheelPurpose, string> = {
  change: 'Change the feeling',
  add: 'Add another feeling',
  match: 'Choose a feeling',
};

export function questionOf(
  branch: Emotion | null,
  { pastDate, purpose }: Occasion,
): { title: string; subtitle: string } {
  if (!branch) {
    const question = pastDate ? 'How did you feel?' : 'How do you feel?';
    return {
      title: purpose ? PURPOSE_TITLES[purpose] : question,
      subtitle: 'Pick the closest colour',
    };
  }
  return branch.level === 1
    ? {
        title: branch.name,
        subtitle: `What kind of ${branch.name.toLowerCase()}?`,
      }
    : {
        title: `${branchLabel(branch.id)} · ${branch.name}`,
        subtitle: 'Which one does your body recognise?',
      };
}

export function WheelHeader({
  wheel: { branch, back },
  occasion,
}: {
  wheel: Wheel;
  occasion: Occasion;
}): ReactNode {
  return (
    <Header
      {...questionOf(branch, occasion)}
      icon={branch ? 'arrow-left' : 'close'}
      backLabel={branch ? 'Back' : 'Close'}
      onBack={back}
    />
  );
}
