import { fold } from '@/utils/text/fold';

/** A phrase runs from a quote at the start of a word to the next quote, or to the end while it is being typed. */
const PHRASE_OR_WORD = /"(?!$)([^"]*)"?|\S+/g;

/** The folded words and quoted phrases of a query, in order, each once. */
export function parseKeywords(text: string): string[] {
  const keywords = Array.from(
    fold(text).matchAll(PHRASE_OR_WORD),
    ([word, phrase]) => phrase?.trim() ?? word,
  );
  return [...new Set(keywords)].filter(Boolean);
}

/** The `work` of `#work`, or null for any other keyword. */
export function hashtagOf(keyword: string): string | null {
  return /^#(.+)/.exec(keyword)?.[1] ?? null;
}

/** Each place at which a keyword starts a word of an emotion's name, as `critical` does in Self-critical. */
export function findInEmotionName(name: string, keyword: string): number[] {
  const folded = fold(name);
  return folded.includes(keyword)
    ? Array.from(folded.matchAll(/\w+/g), ({ index }) => index).filter(index =>
        folded.startsWith(keyword, index),
      )
    : [];
}
