import { RuleError } from '@/utils/errors';
import { quoted } from '../refusals';
import type { Moment } from '../sources/types';

// Every text here has been folded, so it is in lower case and has plain digits.

export type Clock = Pick<Moment, 'time' | 'offset'>;

/** The time of day within a longer text, with the words and the offset that belong to it. */
const CLOCK_IN_TEXT =
  /(?:午前|午後|上午|下午|오전|오후)? ?\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?[^\d+-]*(?:[+-]\d\d?(?::?\d\d)?)?/;

/** A time with no colon that follows a date: "10pm", "22h", "22.15". */
const CLOCK_AFTER_DATE =
  / \d\d?(?:\.\d\d)? ?(?:[ap]\.? ?m\.?|h(?:\d\d)?|uhr)\s*$|(?<=\d,?) \d\d?(?:\.\d\d){1,2}\s*$/;

/** "10:00-11:00", whose end would pass for an offset. */
const SPAN = /^(\d\d?(?:[:.]\d\d)?) ?[-–] ?\d\d?(?:[:.]\d\d)?$/;

const CLOCK =
  /^(\D*)(\d\d?)(?:[:.h](\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?)?([^\d+-]*)(?:([+-])(\d\d?):?([0-5]\d)?)?$/;

const MORNING =
  /^(am?|vorm|午前|上午|凌晨|清晨|早上|오전|ص|πμ|oo|sa|fm|dop|de|ap)$/;
const AFTERNOON =
  /^(pm?|nachm|午後|下午|中午|傍晚|晚上|오후|م|μμ|os|ch|em|odp|du|ip)$/;
const WHOLE_DAY = /^(h|hrs?|uhr|kl)?$/;

/** A zone's short name, such as UTC or CEST. Only UTC's say which offset is meant. */
const ZONE = /z$|utc$|gmt$| [a-z]{2,3}t$/;
const UTC = /(z|utc|gmt)$/;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `HH:mm`. It throws for a time that no clock shows. */
export function clockFrom(hour: number, minute: number): string {
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) {
    throw new RuleError(`${quoted(time)} is not a time`);
  }
  return time;
}

/** Parts a date that may hold a time of day. */
export function splitClock(text: string): [day: string, clock: string] {
  const clock =
    (CLOCK_IN_TEXT.exec(text) ?? CLOCK_AFTER_DATE.exec(text))?.[0] ?? '';
  return [clock ? text.replace(clock, ' ') : text, clock];
}

/** The start of a span of time, or any other text as it is. */
export function startOfSpan(text: string): string {
  return text.replace(SPAN, '$1');
}

/** Reads a time of 12 or 24 hours, to the minute. It throws for what is none. */
export function readClock(text: string): Clock {
  if (text.trim() === '') {
    return {};
  }
  const [, before = '', hours, minutes = 0, after = '', sign, ...zone] =
    CLOCK.exec(text.trim()) ?? [];
  const words = before + after.trimEnd().replace(ZONE, '');
  const half = words.replace(/\P{L}/gu, '');
  const isMorning = MORNING.test(half);
  const isAfternoon = AFTERNOON.test(half);
  const size = Number(zone[0] ?? 0) * 60 + Number(zone[1] ?? 0);
  if (
    !hours ||
    size >= 24 * 60 ||
    !(isMorning || isAfternoon || WHOLE_DAY.test(half))
  ) {
    throw new RuleError(`${quoted(text.trim())} is not a time`);
  }
  const hour = Number(hours);
  const isOfTwelve = (isMorning || isAfternoon) && hour <= 12;
  const hasZone = sign !== undefined || UTC.test(after.trimEnd());
  return {
    time: clockFrom(
      isOfTwelve ? (hour % 12) + (isAfternoon ? 12 : 0) : hour,
      Number(minutes),
    ),
    offset: hasZone ? (sign === '-' ? -size : size) : undefined,
  };
}
