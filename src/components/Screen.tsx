import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { space } from '@/theme';
import { KeyboardAvoidingView } from './keyboard';

/** A screen's ground. What is in it stays clear of the keyboard and the home bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom =
    useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
  return (
    <View
      style={[
        styles.fill,
        { paddingBottom, backgroundColor: colors.background },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling column of cards under a header. */
export function ScreenBody({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      style={styles.fill}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.md },
});
