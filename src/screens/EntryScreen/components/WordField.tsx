import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, size, space, typography } from '@/theme';

const LABEL = 'Your word';

interface Props {
  word: string;
  invalid: boolean;
  onChange: (word: string) => void;
  ref: Ref<TextInput>;
}

/**
 * The user's own word, as a chip that is typed into. The chip's label shows in
 * the input's place until that has the focus, and always sets the size, so that no tap's target moves.
 */
export function WordField({ word, invalid, onChange, ref }: Props): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = focused ? colors.accent : colors.border;
  return (
    <View style={styles.target}>
      <View
        aria-hidden
        style={[
          styles.pill,
          {
            backgroundColor: focused ? colors.card : colors.surface,
            borderColor: invalid ? colors.error : edge,
          },
        ]}
      >
        <Text
          variant="label"
          tone={word ? 'text' : 'textSecondary'}
          numberOfLines={3}
          style={[styles.label, focused && styles.unseen]}
        >
          {word ? `“${word}”` : LABEL}
        </Text>
        <Icon
          name="pencil-outline"
          size={16}
          style={focused && styles.unseen}
        />
      </View>
      <TextInput
        ref={ref}
        aria-label={LABEL}
        aria-invalid={invalid}
        placeholder={focused ? LABEL : undefined}
        placeholderTextColor={colors.textSecondary}
        autoComplete="off"
        autoCapitalize="none"
        enterKeyHint="done"
        // Its underline would show under the unseen text.
        spellCheck={false}
        value={word}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, focused ? { color: colors.text } : styles.unseen]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: size.touch - 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.dialog,
  },
  label: { flexShrink: 1 },
  input: {
    ...typography.input,
    position: 'absolute',
    inset: 0,
    width: '100%',
    paddingVertical: 0,
    paddingHorizontal: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unseen: { color: 'transparent' },
});
