import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { APP_VERSION } from '@/config/version';
import type { ScreenProps } from '@/types/navigation';
import { LicencesSection } from './sections/LicencesSection';
import { PrivacySection } from './sections/PrivacySection';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <Screen>
      <Header
        title="About"
        subtitle="A private mood journal"
        onBack={navigation.goBack}
      />
      <ScreenBody>
        <EmptyState title="Huefelt" help={`Version ${APP_VERSION}`} />
        <PrivacySection />
        <LicencesSection />
        <Text variant="small" tone="textSecondary">
          The wheel’s body lines were written by a language model. They are
          prompts for reflection, not medical advice.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
