// An exact figure can single a person out, so figures leave only as ranges.

export const COUNT_RANGES = [
  { from: 1, label: '1' },
  { from: 2, label: '2 to 5' },
  { from: 6, label: '6 to 20' },
  { from: 21, label: '21 to 100' },
  { from: 101, label: 'over 100' },
] as const;

export const DURATION_RANGES = [
  { from: 0, label: 'under 0.1 s' },
  { from: 100, label: '0.1 to 0.3 s' },
  { from: 300, label: '0.3 to 1 s' },
  { from: 1000, label: '1 to 3 s' },
  { from: 3000, label: 'over 3 s' },
] as const;

interface Range {
  from: number;
  label: string;
}

export function rangeOf<Ranges extends readonly [Range, ...Range[]]>(
  figure: number,
  ranges: Ranges,
): Ranges[number]['label'] {
  return ranges.reduce((found, next) => (figure >= next.from ? next : found))
    .label;
}
