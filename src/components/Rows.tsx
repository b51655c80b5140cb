import { Children, Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTheme } from '@/contexts/ThemeContext';
import { LARGE_TEXT, space, useTextScale, type IconName } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { SectionLabel } from './SectionLabel';
import { SwitchFace } from './SwitchFace';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

function RowLabel({ title, help, icon, danger }: RowText): ReactNode {
  const hasRoom = useTextScale() <= LARGE_TEXT;
  return (
    <>
      {icon && hasRoom && (
        <Icon name={icon} size={22} tone={danger ? 'error' : 'accent'} />
      )}
      <View style={styles.label}>
        <Text variant="strong" tone={danger ? 'error' : 'text'}>
          {title}
        </Text>
        {help ? (
          <Text variant="small" tone="textSecondary">
            {help}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** A row that only says something. Its children go at its end. */
export function InfoRow({
  children,
  ...text
}: RowText & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <RowLabel {...text} />
      {children}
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
    <Touchable
      aria-label={text.title}
      accessibilityHint={text.help}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.row, busy && styles.legible]}
    >
      <RowLabel {...text} />
      {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {opens && <Icon name="chevron-right" size={22} tone="textSecondary" />}
    </Touchable>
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
    <Touchable
      role="switch"
      aria-label={text.title}
      accessibilityHint={text.help}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.legible]}
    >
      <RowLabel {...text} />
      <SwitchFace value={value} disabled={disabled} />
    </Touchable>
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
  label: { flex: 1, gap: 2 },
  // The help shows progress, or why a switch is disabled, so it must not fade.
  legible: { opacity: 1 },
});
