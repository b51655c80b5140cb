import { Children, Fragment, useId, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { LARGE_TEXT, space, useTextScale, type IconName } from '@/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { SectionLabel } from './SectionLabel';
import { SwitchFace } from './SwitchFace';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 22;
const SWITCH_WIDTH = 52;

/** The height of a line of help, at the usual text size. */
const HELP_LINE = 18;

interface RowText {
  title: string;
  help?: string;
  icon?: IconName;
  danger?: boolean;
}

/** A card of rows with lines between them. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.group}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key: string }).key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

function RowIcon({ icon, danger }: RowText): ReactNode {
  const hasRoom = useTextScale() <= LARGE_TEXT;
  return (
    icon &&
    hasRoom && (
      <Icon name={icon} size={ICON_SIZE} tone={danger ? 'error' : 'accent'} />
    )
  );
}

/** A row that only says something. Its children go at its end. */
export function InfoRow({
  children,
  ...text
}: RowText & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <RowIcon {...text} />
      <View style={styles.words}>
        <Text variant="strong" tone={text.danger ? 'error' : 'text'}>
          {text.title}
        </Text>
        {text.help ? (
          <Text variant="small" tone="textSecondary">
            {text.help}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

interface ControlProps extends TouchableProps {
  text: RowText;
  /** The width of the children, which go at the row's end. */
  endWidth: number;
}

/**
 * A row that takes presses. A control's name must hold its visible words, so the
 * help is not inside it but lies under its lower half.
 */
function ControlRow({
  text,
  endWidth,
  style,
  children,
  ...control
}: ControlProps): ReactNode {
  const { title, help, icon, danger } = text;
  const helpId = useId();
  const scale = useTextScale();
  const helpLine = HELP_LINE * scale;
  const helpPlace = {
    marginTop: -helpLine - space.md,
    marginStart: icon && scale <= LARGE_TEXT ? ICON_SIZE + space.md : 0,
    marginEnd: endWidth && endWidth + space.sm,
  };
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-describedby={help ? helpId : undefined}
        {...control}
        style={[styles.row, styles.onTop, style]}
      >
        <RowIcon {...text} />
        <Text
          variant="strong"
          tone={danger ? 'error' : 'text'}
          style={[styles.words, !!help && { marginBottom: helpLine + 2 }]}
        >
          {title}
        </Text>
        {children}
      </Touchable>
      {help ? (
        <Text
          id={helpId}
          variant="small"
          tone="textSecondary"
          style={[styles.help, helpPlace]}
        >
          {help}
        </Text>
      ) : null}
    </View>
  );
}

interface ActionProps extends RowText {
  onPress: () => void;
  /** Shows that it leads to another screen. */
  opens?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function ActionRow({
  onPress,
  opens,
  busy,
  disabled,
  ...text
}: ActionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ControlRow
      text={text}
      endWidth={opens || busy ? ICON_SIZE : 0}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={busy && styles.unfaded}
    >
      {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {opens && (
        <Icon name="chevron-right" size={ICON_SIZE} tone="textSecondary" />
      )}
    </ControlRow>
  );
}

interface SwitchProps extends RowText {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...text
}: SwitchProps): ReactNode {
  return (
    <ControlRow
      text={text}
      endWidth={SWITCH_WIDTH}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.unfaded}
    >
      <SwitchFace value={value} disabled={disabled} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { paddingVertical: space.xs },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  onTop: { zIndex: 1 },
  help: { marginBottom: space.md },
  // A spinner or a faded switch already shows that the row takes no press.
  unfaded: { opacity: 1 },
});
