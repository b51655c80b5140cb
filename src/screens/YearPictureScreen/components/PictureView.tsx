import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Mark } from '@/components/Mark';
import { colorOfInk } from '@/components/Patches';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { fonts } from '@/theme';
import type { Point } from '@/utils/grid/yearGrid';
import { PICTURE_PIXEL_RATIO } from '@/utils/grid/yearPicture';
import type { PictureViewProps } from './types';

/**
 * The picture, with one of this screen's pixels for each of its own. The view
 * around it shrinks it to fit, which a capture of the inner view does not see.
 */
export function PictureView({
  picture,
  colors,
  width,
  ref,
}: PictureViewProps): ReactNode {
  const { grid, mark } = picture;
  const unit = PICTURE_PIXEL_RATIO / useWindowDimensions().scale;
  const full = { width: picture.width * unit, height: picture.height * unit };
  const shrunk = { transform: [{ scale: width / full.width }] };
  const at = ({ x, y }: Point): object => [
    styles.placed,
    { left: x * unit, top: y * unit },
  ];

  return (
    <View style={[styles.shrinker, shrunk]}>
      <View
        ref={ref as Ref<View>}
        testID="full-size-picture"
        collapsable={false}
        style={[full, { backgroundColor: colors.background }]}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-grid.x} ${-grid.y} ${picture.width} ${picture.height}`}
        >
          {picture.patches.map(({ ink, path }) => (
            <Path key={ink} d={path} fill={colorOfInk(ink, colors)} />
          ))}
        </Svg>
        {picture.badges.map(badge => (
          <View key={badge.id} style={at(badge)}>
            <PrimaryBadge
              id={badge.id}
              diameter={badge.diameter * unit}
              iconSize={badge.iconSize * unit}
            />
          </View>
        ))}
        <View style={at(mark)}>
          <Mark size={mark.width * unit} />
        </View>
        {picture.labels.map((label, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[
              at(label),
              {
                width: label.width * unit,
                lineHeight: label.height * unit,
                fontSize: label.size * unit,
                fontFamily: fonts[label.weight],
                color: colors[label.tone],
                textAlign: label.align,
              },
            ]}
          >
            {label.text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinker: {
    position: 'absolute',
    left: 0,
    direction: 'ltr',
    transformOrigin: 'top left',
  },
  placed: { position: 'absolute' },
});
