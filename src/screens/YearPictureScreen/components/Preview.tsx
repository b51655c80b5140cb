import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme';
import { PictureView } from './PictureView';
import type { PictureViewProps } from './types';

/** With less height than this for the picture, the screen scrolls. */
const LEAST_HEIGHT = 260;

/** The picture itself, as large as fits the room that the controls leave. */
export function Preview(props: Omit<PictureViewProps, 'width'>): ReactNode {
  const { picture } = props;
  const { colors } = useTheme();
  const [room, setRoom] = useState<LayoutRectangle>();
  const aspectRatio = picture.width / picture.height;
  const width = room ? Math.min(room.width, room.height * aspectRatio) : 0;
  const edge = `0 0 0 1px ${colors.border}`;

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View
        testID="year-picture"
        accessible
        role="img"
        aria-label={picture.description}
        style={[styles.frame, { width, aspectRatio, boxShadow: edge }]}
      >
        <PictureView {...props} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: LEAST_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that its size cannot change the room that it is fitted to.
  frame: {
    position: 'absolute',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
