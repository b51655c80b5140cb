import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { lookOf, tint } from '@/theme';
import type { Emotion } from '@/types/emotion';
import { childrenOf } from '@/utils/emotions/catalogue';
import { useArrivalFocus } from '../hooks/useArrivalFocus';

/** What a branch's name is written on: a primary's own colour, or a wash of it for a secondary. */
export function groundOf({ level, colorHex }: Emotion): string {
  return level === 1 ? colorHex : tint(colorHex, 0.36);
}

interface LabelProps {
  emotion: Emotion;
  tight?: boolean;
}

export function PrimaryLabel({ emotion, tight }: LabelProps): ReactNode {
  const { icon, onColor } = lookOf(emotion.id);
  return (
    <>
      <Icon name={icon} size={tight ? 22 : 28} color={onColor} />
      <Text variant={tight ? 'label' : 'title'} style={{ color: onColor }}>
        {emotion.name}
      </Text>
    </>
  );
}

interface Props extends LabelProps, Omit<TouchableProps, 'children'> {
  takesFocus: boolean;
  labelStyle: StyleProp<ViewStyle>;
}

/** A primary with its icon, or a secondary with its two leaves as a hint. */
export function BranchButton({
  emotion,
  tight,
  takesFocus,
  labelStyle,
  ...rest
}: Props): ReactNode {
  const hintId = useId();
  const leaves =
    emotion.level === 1 ? null : childrenOf(emotion.id).map(({ name }) => name);
  return (
    <Touchable
      {...rest}
      ref={useArrivalFocus(takesFocus)}
      aria-label={emotion.name}
      aria-describedby={leaves ? hintId : undefined}
      accessibilityHint={leaves?.join(' or ')}
    >
      <View style={[styles.label, labelStyle]}>
        {leaves ? (
          <>
            <Text variant={tight ? 'label' : 'title'}>{emotion.name}</Text>
            <Text id={hintId} variant={tight ? 'caption' : 'small'} centered>
              {leaves.join('\n')}
            </Text>
          </>
        ) : (
          <PrimaryLabel emotion={emotion} tight={tight} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', gap: 2, pointerEvents: 'none' },
});
