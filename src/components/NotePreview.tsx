import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTextScale } from '@/theme';
import { preview } from '@/utils/text/highlights';
import { directionOf } from '@/utils/text/textDirection';
import { MarkedText } from './MarkedText';

/** Characters on a line of a narrow phone, at the usual text size. */
const LINE_LENGTH = 36;

interface Props {
  note: string;
  lines: number;
  /** What was searched for, folded. Its matches are lit up. */
  keywords?: readonly string[];
}

/** A few lines of a note, or nothing for a blank one. */
export function NotePreview({ note, lines, keywords = [] }: Props): ReactNode {
  const runs = preview(note, keywords, LINE_LENGTH / useTextScale());
  return (
    runs.length > 0 && (
      <MarkedText
        runs={runs}
        numberOfLines={lines}
        style={styles[directionOf(note)]}
      />
    )
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
