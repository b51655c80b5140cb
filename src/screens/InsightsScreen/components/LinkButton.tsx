import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { size, space } from '@/theme';

type Props = Omit<TouchableProps, 'children' | 'style'> & { label: string };

/** A small button of accent text, flush with the words around it. */
export function LinkButton({ label, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...rest} style={styles.link}>
      <Text variant="label" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    minHeight: size.touch,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    borderRadius: space.xs,
    outlineOffset: 2,
  },
});
