import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { typography } from '@/theme';
import type { TextRun } from '@/utils/text/highlights';
import { Text, type TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  runs: TextRun[];
}

/** Text with what a search found in it lit up. */
export function MarkedText({ runs, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text {...rest}>
      {runs.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            testID="match"
            variant={rest.variant}
            tone="onMatch"
            style={[styles.match, { backgroundColor: colors.match }]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: typography.title.fontFamily, borderRadius: 3 },
});
