import { errorFunction } from 'simple-statistics';
import { LEAVES, PRIMARIES, primaryOf } from '@/utils/emotions/catalogue';

// Patterns worked out the slow and obvious way, entry by entry, from an export.

const isPleasant = ({ emotionId }) =>
  ['joy', 'love', 'peace'].includes(primaryOf(emotionId).id);

export const weekdayOf = entry => new Date(entry.localDate).getUTCDay();

export function partOf({ occurredAt }) {
  const time = occurredAt.slice(11, 19);
  const starts = { night: '22', evening: '17', afternoon: '12', morning: '05' };
  return time === '12:00:00'
    ? null
    : (Object.keys(starts).find(part => time >= starts[part]) ?? 'night');
}

const monthOf = entry => entry.localDate.slice(0, 7);
const mondayOf = entry =>
  Date.parse(entry.localDate) - ((weekdayOf(entry) + 6) % 7) * 864e5;

const sum = (items, valueOf) =>
  items.reduce((total, item) => total + valueOf(item), 0);
export const distinct = (items, keyOf) => [...new Set(items.map(keyOf))];

function groups(items, keyOf) {
  const byKey = {};
  items.forEach(item => (byKey[keyOf(item)] ??= []).push(item));
  return Object.values(byKey);
}

const balance = entries => ({
  count: entries.length,
  pleasant: entries.filter(isPleasant).length,
});

export const breakdown = entries => ({
  ...balance(entries),
  mix: PRIMARIES.map(({ id }) => ({
    primaryId: id,
    count: entries.filter(entry => primaryOf(entry.emotionId).id === id).length,
  })).filter(({ count }) => count > 0),
});

function compare(entries, factor, has) {
  const months = groups(entries, monthOf).filter(
    month => month.some(has) && !month.every(has),
  );
  const own = months.flat().filter(has);
  const rest = months.flat().filter(entry => !has(entry));
  const dayCount = distinct(own, entry => entry.localDate).length;
  if (dayCount < 10 || rest.length < 10) {
    return [];
  }

  let V = 0;
  const terms = months.flatMap(month => {
    const n = month.length;
    const [x, y] = [sum(month, has) / n, sum(month, isPleasant) / n];
    V += (n * n * x * (1 - x) * y * (1 - y)) / (n - 1);
    return month.map(entry => ({
      localDate: entry.localDate,
      u: has(entry) - x,
      r: (has(entry) - x) * (isPleasant(entry) - y),
    }));
  });
  const squaresBy = keyOf => letter =>
    sum(groups(terms, keyOf), group => sum(group, term => term[letter]) ** 2);
  const [D, W] = [squaresBy(term => term.localDate), squaresBy(mondayOf)];
  const variance = Math.max(V, D('r'), W('u') > 2 * D('u') ? W('r') : 0);
  const z = variance && sum(terms, ({ r }) => r) / Math.sqrt(variance);

  const rise = counts =>
    sum(own, counts) / own.length - sum(rest, counts) / rest.length;
  const [{ id: leafId }] = LEAVES.filter(
    ({ id }) => isPleasant({ emotionId: id }) === z > 0,
  )
    .map(({ id }) => ({ id, by: rise(entry => entry.emotionId === id) }))
    .sort((a, b) => b.by - a.by);
  const finding = {
    factor,
    side: z > 0 ? 'pleasant' : 'hard',
    withFactor: balance(own),
    withoutFactor: balance(rest),
    dayCount,
    leafId,
    months: distinct(own, monthOf),
    monthsLeftOut: distinct(entries, monthOf).length - months.length,
  };
  return [{ finding, size: Math.abs(z), gap: Math.sign(z) * rise(isPleasant) }];
}

export function findings(entries, tags) {
  const ofTags = tags.flatMap(({ id, name }) =>
    compare(entries, { kind: 'tag', id, name }, each =>
      each.tagIds.includes(id),
    ),
  );
  const ofWeekdays = [0, 1, 2, 3, 4, 5, 6].flatMap(weekday =>
    compare(
      entries,
      { kind: 'weekday', weekday },
      each => weekdayOf(each) === weekday,
    ),
  );
  const ofParts = ['morning', 'afternoon', 'evening', 'night'].flatMap(part =>
    compare(
      entries,
      { kind: 'partOfDay', part },
      each => partOf(each) === part,
    ),
  );
  return [...ofTags, ...ofWeekdays, ...ofParts]
    .filter(
      ({ size, gap }) =>
        1 - errorFunction(size / Math.SQRT2) < 0.05 / (ofTags.length + 11) &&
        gap > 0.1 - 1e-9,
    )
    .sort((a, b) => b.size - a.size)
    .map(({ finding }) => finding);
}
