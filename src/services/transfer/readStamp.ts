import type { Stamp } from '@/types/time';
import { isLocalDate } from '@/utils/time/calendar';

const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(?:Z|([+-](?:[01]\d|2[0-3]))(?::?([0-5]\d))?)$/i;

/**
 * Reads an ISO 8601 time, however a tool has spelt it, and keeps its offset,
 * which date libraries drop. Null if it has none or names no real time.
 */
export function readStamp(text: string): Stamp | null {
  const [
    ,
    date = '',
    time,
    second = '00',
    fraction = '',
    offsetHours = '+00',
    offsetMinutes = '00',
  ] = ISO_TIME.exec(text) ?? [];
  const offset = `${offsetHours}:${offsetMinutes}`.replace('-00:00', '+00:00');
  return isLocalDate(date)
    ? `${date}T${time}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`
    : null;
}
