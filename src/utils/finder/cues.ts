// Model-labelled words that change what the feeling words near them mean.
import { stem } from 'porter2';
import { wordSet } from '@/utils/text/wordSet';

const NO = `not no never dont cant hardly barely scarcely neither nor without zero`;

/** Plain ways of saying no. */
export const NEGATIONS = wordSet(NO);

/** Words after which a pleasant feeling is one that is missing: denied, lost, wished for or put on. */
const LACK_BEFORE = wordSet(`${NO}
  nothing nobody noone none nowhere rarely seldom less but opposite 0 dontlike hate
  lack lacks lacked lacking low devoid deprived starved robbed incapable
  lose loses losing lost miss missed missing forgot forgotten stopped stop
  hard harder difficult difficulty impossible trouble struggle struggling struggled fail failing failed
  need needs needing want wants wanted wanting wish wished wishing crave craving longing
  begging praying aching hungry chasing waiting undeserving beyond except
  yearn yearning desperate seeking searching should supposed used thought doubt if
  try trying tried pretend pretending pretended fake faked faking force forced forcing act acting seem false goodbye
  ruin ruins ruined ruining killed kills killing destroyed destroying broke stole sapped
`);

/** Pairs of words that do the same. */
const LACK_BEFORE_PAIRS = [
  'much for',
  'out of',
  'do with',
  'could use',
  'looking for',
  'up on',
  'far from',
  'long for',
  'long to',
  'short of',
  'short on',
  'meant to',
  'tired of',
  'sick of',
  'done with',
  'end of',
  'yet to',
  'put on',
  'putting on',
  'fat chance',
];

/** Words that take back the pleasant feeling before them: "my motivation is gone". */
const LACK_AFTER = wordSet(`
  gone lost missing lacking absent nonexistent none zero nil low fading faded vanished
  disappeared dashed shot shattered crushed ruined destroyed broken dead died dying
  impossible elusive eludes escapes slipping dwindling waning ended lasted nothing nowhere
  evaporated misplaced slump deficit issues
`);
const LACK_AFTER_PAIRS = [
  'out of',
  'ran out',
  'run out',
  'running out',
  'rock bottom',
  'far away',
  'worn off',
  'wore off',
  'wearing off',
  'on outside',
];

type Cue = (word: string, at: number, words: string[]) => boolean;

const cueOf =
  (singles: Set<string>, pairs: string[]): Cue =>
  (word, at, words) =>
    singles.has(word) || pairs.includes(`${word} ${words[at + 1]}`);

export const tellsOfLack = cueOf(LACK_BEFORE, LACK_BEFORE_PAIRS);
export const tellsOfLoss = cueOf(LACK_AFTER, LACK_AFTER_PAIRS);

/** Words that take back a hard one: "the pain has gone". */
export const RELIEF_AFTER = wordSet('gone lifted eased');

/** Words that lead from a feeling to its cause: "proud of", "happy that". */
export const CAUSES = wordSet('of about for with that to after by at');

/** Subjects whose pleasant feeling is not the writer's. */
export const OTHERS = wordSet(`
  he she they you hes shes theyre youre his her their your him them everyone everybody
  everyones else others people someone somebody anyone who
`);

/** Words that leave open whether the writer has a feeling: "will I ever feel better". */
export const QUESTIONS = wordSet(
  'why when where whether would could might will ever until unless once remember say almost nearly',
);

/** Words that do so only for a feeling that is mentioned in passing: "how to be happy". */
export const DOUBTS = wordSet('how what can to only');

/** Words that put the feeling before them in the past: "I was fine until lunch". */
export const ENDINGS = wordSet('until till once yesterday');

/** What may be said of a pleasant feeling that is there: "my confidence is back". */
export const GAINS = wordSet('back high up growing returning rising building');

/** Feeling words that mostly mean something else. In a sentence they count only after "I am" or "I feel". */
export const AMBIGUOUS = new Set([
  "don't know",
  'no idea',
  'not sure',
  'no one',
  'at home',
  'let go',
  ...wordSet(`
  alert alive aware awake better bold bright chill clear close collected complete content cool
  coping fine ill rest interest focus electric engaged flow free held heard honest important included interested kind light
  liked loose moved needed normal open patient present quiet ready released seen settled social
  soft stable steady strong sweet together touched understanding united wanted warm welcome
  wonder sunny daft silly lazy pity crush desire obsessed smug teasing joking funny driven
  dead blank blocked blue boiling buried cold critical cross dirty done down flat fried frozen heavy
  help hot legs neck teeth forehead nothing nobody off odd raw rough slow small spent
  tight used whatever careful loss lost low sour stiff tummy replaced controlled negative
`),
]);

const TROUBLE = new Set(
  [
    ...wordSet(`
  abuse accident addict affair alcoholic ambulance argue argument arrest assault attack awful
  bad bankrupt beat betray bill bitch blame bleed blood bomb break broke broken bruise bullshit
  bully cancel cancer cheat collapse complain complaint conflict crash crime crisis cruel damage damn danger
  dead deadline death debt deny destroy diagnose diagnosis die disaster disease divorce drunk dump
  dying emergency enemy evict evil ex excuse fail fake fault fight fired flu fool fought fuck fml
  funeral harm hell hit homeless hospital hurt idiot ignore illness injure injury insult jail
  kill late leave left loss separate unrequited liar lie lied lose loser lost lying mess miscarriage mistake mock murder neglect
  nightmare overdraft overdue pain poison police poor prison problem punish quarrel quit racist rape
  redundant refuse relapse rob rude ruin sarcasm scam scold scream shit shoot shout sick smh steal
  stole stolen suck suffer surgery terrorism threat threaten toxic tragedy tragic trauma trouble
  tumour ugly unemployed unfortunately victim violence war waste worse worst wreck wrong wtf yell
`),
  ].map(stem),
);

/** Whether a word tells of something gone wrong, which a cheerful card would make light of. */
export function isTrouble(word: string): boolean {
  return TROUBLE.has(stem(word));
}
