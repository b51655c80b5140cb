import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/themedStyles';
import { fonts, lookOf, radius, size, space, type IconName } from '@/theme';
import { EmotionDot } from './EmotionDot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Fills the chip. With the role `checkbox` or `radio`, it is announced too. */
  selected?: boolean;
  /** A dashed chip invites adding one more. */
  dashed?: boolean;
  /** Leads with a dot in this emotion's colour, or gives that colour to `icon`. */
  emotionId?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Takes this share of its row, in place of its label's width, and smaller text. */
  flex?: number;
  /** Has less padding, for a row that would otherwise wrap. */
  compact?: boolean;
}

/** A 36 pt pill in a 44 pt target. Paper's chip cannot tell a browser that it is checked. */
export function Chip({
  label,
  selected = false,
  dashed,
  emotionId,
  icon,
  trailingIcon,
  flex,
  compact,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const checkable = rest.role === 'checkbox' || rest.role === 'radio';
  // The tick only takes the place of an icon or a dot, so that the chip keeps its width.
  const leading = checkable && selected && (icon || emotionId) ? 'check' : icon;
  const restingTone = dashed ? 'accent' : 'text';
  const tone = selected ? 'onAccent' : restingTone;
  const hue = emotionId && !selected ? lookOf(emotionId).color : undefined;
  return (
    <Touchable
      aria-label={label}
      aria-checked={checkable ? selected : undefined}
      {...rest}
      style={[styles.target, flex ? { flex } : null, style]}
    >
      <View
        style={[
          styles.pill,
          !flex && (compact ? styles.compact : styles.padded),
          selected && styles.selected,
          dashed && styles.dashed,
        ]}
      >
        {leading && (
          <Icon
            name={leading}
            size={16}
            tone={tone}
            color={hue}
            style={!!emotionId && styles.asWideAsDot}
          />
        )}
        {emotionId && !leading && <EmotionDot emotionId={emotionId} />}
        <Text
          variant={flex ? 'small' : 'label'}
          tone={tone}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.dialog,
  },
  pill: {
    minHeight: size.touch - 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    borderRadius: radius.dialog,
  },
  compact: { paddingHorizontal: 9 },
  padded: { paddingHorizontal: space.md },
  asWideAsDot: { marginHorizontal: -3 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dashed: {
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
}));
