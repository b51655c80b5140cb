import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';
import { LARGE_TEXT, radius, space, useTextScale } from '@/theme';
import { HELPLINE_DIRECTORY, helplineFor } from '@/utils/support/helplines';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props {
  title?: string;
  /** What stays private, said at the card's foot. */
  assurance?: string;
}

/** The helpline of the device's region, and a directory of the others. Nothing may record its use. */
export function SupportCard({
  title = 'When it feels too heavy',
  assurance = 'Huefelt keeps no record that you opened this.',
}: Props): ReactNode {
  const { colors } = useTheme();
  const toast = useToast();
  const helpline = helplineFor(useServices().locale.region());
  const { call, text } = helpline ?? {};

  // In large text the advice would push the number out of sight.
  const isLarge = useTextScale() > LARGE_TEXT;
  const advice = (
    <Text variant="input">
      You don’t have to carry it alone. Talking to someone now can help. If you
      are in danger, call your emergency number.
    </Text>
  );

  const open = (scheme: string, address: string, otherWay: string) => () =>
    Linking.openURL(scheme + address.replace(/ /g, '')).catch(() =>
      toast({ text: `That did not open. ${otherWay}`, failed: true }),
    );

  return (
    <View
      testID="support-card"
      style={[styles.card, { backgroundColor: colors.header }]}
    >
      <IconCircle icon="hand-heart-outline" />
      <Text variant="h3" role="heading" aria-level={2}>
        {title}
      </Text>
      {!isLarge && advice}
      {call && (
        <Button
          icon="phone"
          label={`Call ${call}`}
          onPress={open('tel:', call, `Call ${call} from any phone.`)}
        />
      )}
      {text && (
        <Button
          kind="outline"
          label={`Text ${text}`}
          onPress={open('sms:', text, `Text ${text} from any mobile.`)}
        />
      )}
      <Button
        kind={helpline ? 'outline' : 'primary'}
        label={`Find a helpline in ${helpline ? 'another' : 'your'} country`}
        onPress={open(
          'https://',
          HELPLINE_DIRECTORY,
          `Go to ${HELPLINE_DIRECTORY} in a browser.`,
        )}
      />
      {isLarge && advice}
      <Text variant="small" tone="textSecondary">
        {helpline && `${helpline.name}, ${helpline.country}. `}
        {assurance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.lg, borderRadius: radius.card },
});
