import { Platform } from 'react-native';
import { textSize } from './textSize';

/** Phones fall back to a system font by themselves; a browser must be told to. */
const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

/** One family a weight: never set `fontWeight`. */
export const fonts = {
  regular: family('Pretendard-Regular'),
  semibold: family('Pretendard-SemiBold'),
  bold: family('Pretendard-Bold'),
};

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const style = (
  weight: keyof typeof fonts,
  points: number,
  line: number,
  maxScale?: number,
): TypeStyle => ({
  fontFamily: fonts[weight],
  fontSize: textSize(points, maxScale),
  lineHeight: textSize(line, maxScale),
});

/** A header does not scroll away, so as in the system's own bars its text stops growing. */
export const HEADER_MAX_SCALE = 1.4;

export const typography = {
  h1: style('bold', 28, 34),
  h2: style('bold', 24, 30),
  h3: style('bold', 20, 26),
  header: style('bold', 19, 24, HEADER_MAX_SCALE),
  subheader: style('regular', 13, 18, HEADER_MAX_SCALE),
  h4: style('bold', 18, 24),
  large: style('regular', 17, 24),
  title: style('bold', 16, 22),
  /** iOS Safari zooms in on a field whose text is under 16. */
  input: style('regular', 16, 22),
  body: style('regular', 15, 20),
  strong: style('semibold', 15, 20),
  label: style('semibold', 14, 18),
  small: style('regular', 13, 18),
  caption: style('regular', 12, 16),
  captionStrong: style('semibold', 12, 16),
};

export type TextVariant = keyof typeof typography;

/** Above this text scale, layouts give up decoration and columns to make room for words. */
export const LARGE_TEXT = 1.3;
