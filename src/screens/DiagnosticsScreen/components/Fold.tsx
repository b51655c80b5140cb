import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InfoRow } from '@/components/Rows';
import { Touchable } from '@/components/Touchable';
import { space, type IconName } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  help?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A card whose heading shows and hides the rest. */
export function Fold({
  startsOpen = false,
  children,
  ...heading
}: Props): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={heading.title}
        accessibilityHint={heading.help}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        <InfoRow {...heading}>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={22}
            tone="textSecondary"
          />
        </InfoRow>
      </Touchable>
      {isOpen && <View>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
