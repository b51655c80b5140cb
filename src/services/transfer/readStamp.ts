import type { Stamp } from '@/types/time';
import { stampWithOffset } from '@/utils/time/stamps';

const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|([+-])([01]\d|2[0-3])(?::?([0-5]\d))?)$/i;

/**
 * Reads an ISO 8601 time, however a tool has spelt it, and keeps its offset,
 * which date libraries drop. Null if it has none or names no real time.
 */
export function readStamp(text: string): Stamp | null {
  const parts = ISO_TIME.exec(text);
  if (!parts) {
    return null;
  }
  const [, date, time, second = '00', fraction = '', sign, hours, minutes] =
    parts;
  const wall = `${date}T${time}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  const offset =
    (sign === '-' ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes ?? 0));
  const instant = Date.parse(`${wall}Z`) - offset * 60_000;
  const stamp = Number.isNaN(instant) ? '' : stampWithOffset(instant, offset);
  // `Date.parse` rolls February 30 over into March.
  return stamp.startsWith(wall) ? stamp : null;
}
