import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from '@/components/keyboard';
import { useTheme } from '@/contexts/ThemeContext';
import { size, space } from '@/theme';

/** Room under the cursor for a row of suggested tags, or the next lines of a note. */
const UNDER_CURSOR = size.touch + space.xl;

interface Props {
  header: ReactNode;
  footer: ReactNode;
  scroller: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen whose footer rides on the keyboard, and whose body scrolls to keep the cursor above both. */
export function FormFrame({
  header,
  footer,
  scroller,
  children,
}: Props): ReactNode {
  const backgroundColor = useTheme().colors.background;
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.fill, { backgroundColor, paddingBottom: bottom }]}>
      {header}
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + UNDER_CURSOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scroller}
        contentContainerStyle={styles.body}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={{ backgroundColor }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: {
    flex: 1,
    ...Platform.select<object>({ web: { scrollPaddingBottom: UNDER_CURSOR } }),
  },
  body: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
