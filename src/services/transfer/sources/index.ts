import { daylioBackup } from './daylioBackup';
import { daylioCsv, oldestDaylioCsv } from './daylioCsv';
import { howWeFeel } from './howWeFeel';
import { huefeltCsv } from './huefeltCsv';
import { pixels } from './pixels';
import { pixy } from './pixy';
import type { JsonSource, TableSource } from './types';

export const JSON_SOURCES: JsonSource[] = [daylioBackup, pixels, pixy];

/** A table that is none of these is read as a spreadsheet. */
export const TABLE_SOURCES: TableSource[] = [
  daylioCsv,
  oldestDaylioCsv,
  howWeFeel,
  huefeltCsv,
];
