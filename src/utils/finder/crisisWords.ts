import { fold } from '@/utils/text/fold';

const SELF_HARM =
  /suicid|self[- ]?harm|(kill|hurt|harm|cut)\w* myself|end(ing)? (it all|my life)|(want to|wanna) die|(wish i (was|were)|better off) dead|(n'?t|not) want to (live|be alive|be here|exist)/;

/** Whether what was typed calls for more than the name of a feeling. */
export function speaksOfSelfHarm(text: string): boolean {
  return SELF_HARM.test(fold(text));
}
