import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { shiftDay } from '@/utils/time/calendar';
import { countEntries } from '@/utils/time/format';
import { today } from '@/utils/time/stamps';
import { sampleJournal } from '.';

const USAGE =
  'Usage: npx tsx dev/sample/write.ts FILE [--entries 2000] [--per-day 5] [--seed 1] [--last-date YYYY-MM-DD]';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      entries: { type: 'string', default: '2000' },
      'per-day': { type: 'string', default: '5' },
      seed: { type: 'string', default: '1' },
      'last-date': { type: 'string', default: shiftDay(today(), -1) },
    },
  });
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0) {
    throw new Error('Name one file to write');
  }
  const journal = sampleJournal({
    entries: Number(values.entries),
    perDay: Number(values['per-day']),
    seed: Number(values.seed),
    lastDate: values['last-date'],
  });
  // It never overwrites, since the file could be a real export.
  writeFileSync(file, JSON.stringify(journal), { flag: 'wx' });
  console.log(`Wrote ${countEntries(journal.entries.length)} to ${file}`);
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 1;
}
