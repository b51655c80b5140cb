import { listPattern } from './listPattern';
import { plainSpelling } from './plainSpelling';
import { cuesAddUp } from './weighing';
import { HARMLESS, SET_PHRASES } from './wordings';

const PAUSE = /[.,;?\n]|!(?![a-z])/i;
const JOINT = / (?:and|but|because|cause|cos|cuz|bc) /i;

let patterns: { harmless: RegExp; setPhrases: RegExp } | undefined;

/** Whether what was typed may speak of suicide or self-harm. In doubt, it does. */
export function speaksOfSelfHarm(text: string): boolean {
  patterns ??= {
    harmless: listPattern(HARMLESS),
    setPhrases: listPattern(SET_PHRASES),
  };
  const { harmless, setPhrases } = patterns;
  // A wording may end with its clause, or run on over a pause.
  const sentences = text.split(PAUSE);
  const clauses = sentences.flatMap(sentence => sentence.split(JOINT));
  return [...new Set([text, ...sentences, ...clauses])].some(part => {
    const plain = plainSpelling(part).replace(harmless, '_');
    return plain.search(setPhrases) >= 0 || cuesAddUp(plain);
  });
}
