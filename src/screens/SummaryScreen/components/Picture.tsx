import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { space } from '@/theme';
import type { Drawing } from '@/utils/summary/types';
import { toSvg } from '../print/toSvg';

interface Props {
  drawing: Drawing;
  /** Makes it as small as a letter. Otherwise it fills its row. */
  isBadge?: boolean;
}

/** A drawing, from the very markup that the PDF gets. */
export function Picture({ drawing, isBadge }: Props): ReactNode {
  const { width, height, description } = drawing;
  return (
    <View
      {...(description
        ? { accessible: true, role: 'img', 'aria-label': description }
        : { 'aria-hidden': true })}
      style={[
        isBadge ? styles.badge : styles.wide,
        { aspectRatio: width / height },
      ]}
    >
      <SvgXml xml={toSvg(drawing)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 18 },
  wide: { width: '100%', marginBottom: space.xs },
});
