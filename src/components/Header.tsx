import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { useTitleFocus } from '@/hooks/useTitleFocus';
import {
  HEADER_MAX_SCALE,
  radius,
  size,
  space,
  useTextScale,
  type IconName,
} from '@/theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room than this for the titles, the controls go below them. */
const LEAST_TITLE_WIDTH = 104;

/** Under this width, the margins and a circle that is only decoration give way to the controls. */
const CROWDED_BELOW = 350;

interface Props {
  title: string;
  subtitle: string;
  /** In the circle at the left. With `onBack`, it is an arrow unless given. */
  icon?: IconName;
  /** Makes the circle a button. */
  onBack?: () => void;
  backLabel?: string;
  /** At the right, or below the titles when there is no room. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  icon,
  onBack,
  backLabel = 'Back',
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + space.md;
  const scale = Math.min(useTextScale(), HEADER_MAX_SCALE);
  const isCrowded =
    useWindowDimensions().width < CROWDED_BELOW * scale && !!children;
  const hasCircle = !!onBack || (!!icon && !isCrowded);
  const flexBasis = (LEAST_TITLE_WIDTH + (hasCircle ? size.touch : 0)) * scale;
  const circle = <IconCircle icon={icon ?? 'arrow-left'} />;
  return (
    <View
      style={[
        styles.header,
        isCrowded && styles.crowded,
        { paddingTop, backgroundColor: colors.header },
      ]}
    >
      <View style={[styles.lead, !onBack && styles.inset, { flexBasis }]}>
        {onBack ? (
          <Touchable
            aria-label={backLabel}
            onPress={onBack}
            style={styles.circle}
          >
            {circle}
          </Touchable>
        ) : (
          hasCircle && circle
        )}
        <View aria-live="polite" collapsable={false} style={styles.titles}>
          <Text
            ref={useTitleFocus()}
            variant="header"
            maxFontSizeMultiplier={HEADER_MAX_SCALE}
            role="heading"
            style={[styles.title, styles.noOutline]}
          >
            {title}
          </Text>
          <Text
            variant="subheader"
            maxFontSizeMultiplier={HEADER_MAX_SCALE}
            tone="textSecondary"
            style={styles.title}
          >
            {subtitle}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.dialog,
    borderBottomRightRadius: radius.dialog,
  },
  crowded: { paddingHorizontal: 6 },
  lead: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  inset: { minHeight: size.touch, gap: 10, paddingStart: space.xs },
  circle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  // A date in Arabic or Hebrew would drift to the other side.
  title: { textAlign: 'left' },
  // It takes the focus for screen readers, and is no control.
  noOutline: { outlineWidth: 0 },
});
