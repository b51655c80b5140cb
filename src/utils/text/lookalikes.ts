/**
 * A character that is not drawn. The groups hold those that make an emoji
 * another picture: the joiner in 👩‍💻, and the letters that name a region's flag.
 */
const INVISIBLE =
  /([\p{Extended_Pictographic}\p{Emoji_Modifier}])\ufe0f?(\u200d)(?=\p{Extended_Pictographic})|(\u{1f3f4}[\u{e0020}-\u{e007e}]+\u{e007f})|\p{Default_Ignorable_Code_Point}/gu;

/** What keyboards give for an apostrophe: ‘ ’ ‚ ‛ ʻ ʼ ´ ′ ＇. */
const APOSTROPHE = /[\u2018-\u201b\u02bb\u02bc\u00b4\u1ffd\u2032\uff07]/g;

/** Drops soft hyphens, zero-width spaces, direction marks, variation selectors and their like. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '$1$2$3');
}

export function withPlainApostrophes(text: string): string {
  return text.replace(APOSTROPHE, "'");
}
