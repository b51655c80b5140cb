import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/Divider';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, space, tint } from '@/theme';
import type { Emotion, LeafCounts, Primary } from '@/types/emotion';
import { LEAVES } from '@/utils/emotions/catalogue';
import { countNamed, neverNamed } from '@/utils/patterns/vocabulary';
import { SectionHeading } from '../components/SectionHeading';

function FamilyHeading({ primary }: { primary: Primary }): ReactNode {
  return (
    <View
      style={[
        styles.heading,
        { backgroundColor: tint(primary.colorHex, 0.16) },
      ]}
    >
      <PrimaryBadge id={primary.id} />
      <SectionLabel aria-level={3} variant="title" tone="text">
        {primary.name}
      </SectionLabel>
    </View>
  );
}

function LeafRow({ leaf }: { leaf: Emotion }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID="never-named-leaf"
      aria-label={`${leaf.name}. ${leaf.description}`}
      accessibilityHint="Starts an entry"
      onPress={() =>
        navigation.navigate('Entry', { emotionId: leaf.id, via: 'insights' })
      }
      style={styles.leaf}
    >
      <View style={styles.name}>
        <Text variant="strong">{leaf.name}</Text>
        <Icon name="plus" tone="accent" />
      </View>
      <Text tone="textSecondary">{leaf.description}</Text>
    </Touchable>
  );
}

export const NeverNamed = memo(
  ({ counts }: { counts: LeafCounts }): ReactNode => {
    const left = LEAVES.length - countNamed(counts);
    return left === 0 ? null : (
      <>
        <SectionHeading>{left} never named</SectionHeading>
        {neverNamed(counts).map(({ primary, leaves }) => (
          <Card key={primary.id} style={styles.family}>
            <FamilyHeading primary={primary} />
            {leaves.map((leaf, index) => (
              <Fragment key={leaf.id}>
                {index > 0 && <Divider />}
                <LeafRow leaf={leaf} />
              </Fragment>
            ))}
          </Card>
        ))}
      </>
    );
  },
);

const styles = StyleSheet.create({
  family: { padding: 0, overflow: 'hidden' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.card,
    paddingVertical: 10,
  },
  leaf: {
    gap: 2,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
