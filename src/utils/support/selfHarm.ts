import { plainSpelling } from './plainSpelling';
import { HARMLESS, SELF_HARM } from './wordings';

function toRegExp(pattern: string, flags?: string): RegExp {
  const source = pattern.replace(/ ~ /g, ' (?:\\w+ ){0,4}');
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

let patterns: { harmless: RegExp; selfHarm: RegExp[] } | undefined;

/** Whether what was typed may speak of suicide or self-harm. In doubt, it does. */
export function speaksOfSelfHarm(text: string): boolean {
  patterns ??= {
    harmless: toRegExp(HARMLESS.join('|'), 'g'),
    selfHarm: SELF_HARM.map(pattern => toRegExp(pattern)),
  };
  const { harmless, selfHarm } = patterns;
  // A wording may end with its sentence, or run on over a pause.
  return [...new Set([text, ...text.split(/[.,;?\n]|!(?![a-z])/)])].some(
    part => {
      const plain = plainSpelling(part).replace(harmless, '_');
      return selfHarm.some(pattern => pattern.test(plain));
    },
  );
}
