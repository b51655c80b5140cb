import { seeded } from '../../../dev/sample/random';
import { journalOf } from './app';
import { runsOf, slotOf } from './grid';

// A year with every kind of day, and the grid's rules worked out apart from the app's code.

export const LEAVES = {
  Joy: ['cheerful', 'proud'],
  Love: ['tender', 'grateful'],
  Peace: ['calm', 'safe'],
  Sadness: ['lonely', 'numb'],
  Anger: ['annoyed', 'furious'],
  Fear: ['anxious', 'helpless'],
  Disgust: ['revolted', 'guilty'],
};

const random = seeded(2024);

/** Every day of a leap year, with the primaries of its 0 to 12 entries in time order. */
export const DAYS = Array.from({ length: 366 }, (_, n) => ({
  date: new Date(Date.UTC(2024, 0, 1 + n)).toISOString().slice(0, 10),
  felt: Array.from({ length: n % 13 }, () => random.pick(Object.keys(LEAVES))),
}));

export const JOURNAL = journalOf(
  random.shuffle(
    DAYS.flatMap(({ date, felt }) =>
      felt.map((name, n) => ({
        emotionId: random.pick(LEAVES[name]),
        occurredAt: `${date}T${10 + n}:00:00.000-08:00`,
      })),
    ),
  ),
);

export const times = (felt, name) => felt.filter(each => each === name).length;

/** The most felt first. Of two that tie, the one felt later. */
export const ranked = felt =>
  [...new Set(felt)].sort(
    (a, b) =>
      times(felt, b) - times(felt, a) ||
      felt.lastIndexOf(b) - felt.lastIndexOf(a),
  );

export const whole = (name = 'empty') => [{ name, size: 1 }];

const stripesOf = felt =>
  felt.length > 4
    ? ranked(felt).map(name => ({ name, size: times(felt, name) }))
    : runsOf(felt.length ? felt : ['empty']);

const total = runs => runs.reduce((sum, { size }) => sum + size, 0);

/** The same colours in the same order, each in proportion to within `slack` pixels. */
export const agrees = (seen, wanted, slack = 1) =>
  seen.length === wanted.length &&
  wanted.every(
    ({ name, size }, n) =>
      seen[n].name === name &&
      Math.abs(seen[n].size - (size * total(seen)) / total(wanted)) <= slack,
  );

/** Stripes, a gap of the ground's colour and a foot; or one solid colour. */
export function isSplitRightly({ across, down }, slot, felt) {
  const [dominant, second] = ranked(felt);
  if (!second) {
    return isSolid({ across, down }, slot, felt);
  }
  const upright = down(slot, 0.5, true);
  return (
    agrees(across(slot, 0.4), stripesOf(felt)) &&
    agrees(across(slot, 0.84), whole(dominant)) &&
    agrees(upright, [
      { name: upright[0]?.name, size: 4 / 5 - 1 / 24 },
      { name: 'gap', size: 1 / 24 },
      { name: dominant, size: 1 / 5 },
    ])
  );
}

export const isSolid = ({ across, down }, slot, felt) =>
  [across(slot, 0.4, true), down(slot, 0.5, true)].every(runs =>
    agrees(runs, whole(ranked(felt)[0])),
  );

/** The days whose cells, in this 31 × 12 area of a photograph, break a rule. */
export const wrongDays = (photo, area, isRight, days = DAYS) =>
  days.filter(({ date, felt }) => !isRight(photo, slotOf(date, area), felt));

export const MISSING_DAYS = [
  '02-30',
  '02-31',
  '04-31',
  '06-31',
  '09-31',
  '11-31',
].map(day => ({ date: `2024-${day}` }));

export const isBlank = ({ across }, slot) => across(slot, 0.5).length === 0;
