import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/Header';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, space, tint } from '@/theme';
import type { Emotion } from '@/types/emotion';
import type { WheelPurpose } from '@/types/navigation';
import { branchLabel } from '@/utils/emotions/catalogue';
import type { Occasion } from '../components/Moment';
import type { Wheel } from '../hooks/useWheel';

const STEPS = [1, 2, 3];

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
      subtitle: 'Start with the closest family',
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
  const { colors } = useTheme();
  const current = (branch?.level ?? 0) + 1;
  return (
    <Header
      {...questionOf(branch, occasion)}
      icon={branch ? 'arrow-left' : 'close'}
      backLabel={branch ? 'Back' : 'Close'}
      onBack={back}
    >
      <View
        accessible
        role="img"
        aria-label={`Step ${current} of ${STEPS.length}`}
        style={styles.steps}
      >
        {STEPS.map(step => (
          <View
            key={step}
            style={[
              styles.step,
              step === current && styles.current,
              {
                backgroundColor: tint(colors.accent, step > current ? 0.25 : 1),
              },
            ]}
          />
        ))}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs, marginEnd: space.xs },
  step: { width: 7, height: 7, borderRadius: radius.pill },
  current: { width: 18 },
});
