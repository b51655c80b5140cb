import { EARLIEST_DATE } from '@/constants/limits';
import type { PrimaryId } from '@/types/emotion';
import type { LocalDate } from '@/types/time';
import { shiftDay } from '@/utils/time/calendar';
import { pickSkewed, type Random } from './random';

export const HOME_ZONE = 'Europe/London';

const TRIP_ZONES = [
  'Europe/Athens',
  'America/New_York',
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
];

const MOODS: PrimaryId[] = [
  'peace',
  'joy',
  'sadness',
  'love',
  'fear',
  'anger',
  'disgust',
];

export interface SampleDay {
  date: LocalDate;
  zone: string;
  feelings: PrimaryId[];
}

/** A value that holds for a run of days, and is then chosen again. */
function inSpells<Value>(
  choose: () => [value: Value, days: number],
): () => Value {
  let [value, left] = choose();
  return () => {
    if (left === 0) {
      [value, left] = choose();
    }
    left -= 1;
    return value;
  };
}

/** The days that have entries, from `lastDate` backwards. */
export function* sampleDays(
  random: Random,
  lastDate: LocalDate,
  perDay: number,
): Generator<SampleDay> {
  const anyMood = (): PrimaryId => pickSkewed(random, MOODS, 0.75);
  const nextMood = inSpells(() => [anyMood(), random.integer(2, 12)]);
  const nextZone = inSpells(() =>
    random.bool(0.3)
      ? [pickSkewed(random, TRIP_ZONES), random.integer(4, 14)]
      : [HOME_ZONE, random.integer(20, 60)],
  );
  let isGap = true;
  const nextIsGap = inSpells(() => {
    isGap = !isGap;
    return isGap
      ? [true, pickSkewed(random, [1, 2, 3, 5, 9], 2)]
      : [false, random.integer(3, 30)];
  });

  for (let date = lastDate; date >= EARLIEST_DATE; date = shiftDay(date, -1)) {
    const mood = nextMood();
    const zone = nextZone();
    if (!nextIsGap()) {
      const spread = random.real(0, 1.1) + random.real(0, 1.1);
      const length = Math.max(1, Math.round(perDay * spread));
      const feelings = Array.from({ length }, () =>
        random.bool(0.55) ? mood : anyMood(),
      );
      yield { date, zone, feelings };
    }
  }
}
