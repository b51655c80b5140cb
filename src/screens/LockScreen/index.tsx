import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Mark } from '@/components/Mark';
import { Screen, ScreenBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLock } from '@/hooks/useLock';
import type { Refusal } from '@/services/lock';
import { space } from '@/theme';

const AFTER_REFUSAL: Record<Refusal, string> = {
  cancelled: "It is still locked. Your device's passcode works too.",
  failed: "That could not be confirmed. Your device's passcode works too.",
  unavailable:
    'This device cannot check that it is you. Set up its face, fingerprint or screen lock first.',
};

export function LockScreen(): ReactNode {
  const { refusal, isPrompting, unlock } = useLock();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{ height: top }} />
      <ScreenBody contentContainerStyle={styles.centered}>
        <View style={[styles.centered, styles.emblem]}>
          <Mark size={144} />
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <Icon name="lock" size={28} tone="text" />
          </View>
        </View>
        <Text variant="h2" role="heading" aria-level={1} centered>
          Your journal is locked
        </Text>
        <Text tone="textSecondary" aria-live="polite" centered>
          {refusal
            ? AFTER_REFUSAL[refusal]
            : 'Open it with your face, fingerprint or passcode.'}
        </Text>
      </ScreenBody>
      <Button
        icon="fingerprint"
        label={refusal ? 'Try again' : 'Unlock'}
        aria-busy={isPrompting}
        onPress={unlock}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  emblem: { marginBottom: space.md },
  button: { margin: space.lg },
});
