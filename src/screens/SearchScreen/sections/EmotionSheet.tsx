import { useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { lookOf, space, tint, useTextScale } from '@/theme';
import type { Emotion } from '@/types/emotion';
import {
  coverage,
  leafIdsOf,
  toggleEmotion,
} from '@/utils/emotions/emotionChoice';
import { childrenOf, PRIMARIES } from '@/utils/emotions/catalogue';
import { CheckRow } from '../components/CheckRow';
import { PrimaryShortcuts } from '../components/PrimaryShortcuts';
import { SheetBody } from '../components/SheetBody';
import type { FilterSheetProps } from '../filters';

/** Room for the longest leaf's name and its box. Two share a line where they fit. */
const LEAF_WIDTH = 140;
const INDENT = 28;

/** The wheel as a tree. Ticking a branch ticks all that grows from it. */
export function EmotionSheet({
  filters: { emotionIds },
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const body = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());
  const scale = useTextScale();
  const indent = { paddingStart: INDENT / scale };
  const leafIds = leafIdsOf(emotionIds);
  const box = ({ id, name }: Emotion): ComponentProps<typeof CheckRow> => ({
    label: name,
    checked: coverage(leafIds, id),
    onPress: () => onChange({ emotionIds: toggleEmotion(emotionIds, id) }),
  });

  return (
    <Sheet tall title="Emotions" onClose={onClose}>
      <PrimaryShortcuts
        onPress={id =>
          body.current?.scrollTo({
            y: offsets.current.get(id),
            animated: false,
          })
        }
      />
      <SheetBody ref={body} hint="Shows entries with any of the ones you tick.">
        {PRIMARIES.map(primary => {
          const { color, icon } = lookOf(primary.id);
          return (
            <View
              key={primary.id}
              onLayout={({ nativeEvent }) =>
                offsets.current.set(primary.id, nativeEvent.layout.y)
              }
            >
              <CheckRow
                {...box(primary)}
                variant="title"
                style={[styles.primary, { backgroundColor: tint(color, 0.2) }]}
              >
                <Icon name={icon} size={22} />
              </CheckRow>
              {childrenOf(primary.id).map(secondary => (
                <View key={secondary.id} style={indent}>
                  <CheckRow {...box(secondary)} variant="strong" />
                  <View style={[styles.leaves, indent]}>
                    {childrenOf(secondary.id).map(leaf => (
                      <CheckRow
                        key={leaf.id}
                        {...box(leaf)}
                        style={[styles.leaf, { flexBasis: LEAF_WIDTH * scale }]}
                      />
                    ))}
                  </View>
                </View>
              ))}
            </View>
          );
        })}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  primary: { paddingStart: space.sm, paddingEnd: space.md },
  leaves: { flexDirection: 'row', flexWrap: 'wrap' },
  leaf: { flexGrow: 1, flexShrink: 1 },
});
