import type { DatabaseHost } from './types';

/**
 * A journal's files. Erasing or starting afresh takes the next number, so no file
 * is ever moved or written over.
 */
export interface JournalFiles {
  number: number;
  database: string;
  /** Marks that it has held a journal, which tells an emptied file from a first launch cut short. */
  ready: string;
  /** Marks that damage was met, so that the next launch checks the whole file. */
  suspect: string;
  /** Marks that an erase has begun, which tells an erased file from a lost one. */
  erasing: string;
}

export function filesOf(number: number): JournalFiles {
  return {
    number,
    database: `huefelt-${number}.sqlite`,
    ready: `huefelt-${number}.ready`,
    suspect: `huefelt-${number}.suspect`,
    erasing: `huefelt-${number}.erasing`,
  };
}

/** NaN for a file that is not a journal's. */
function numberOf(name: string): number {
  return Number(/^huefelt-(\d+)\./.exec(name)?.[1]);
}

export function latestIn(names: string[]): JournalFiles {
  return filesOf(Math.max(1, ...names.map(numberOf).filter(Number.isInteger)));
}

/** Whether the latest journal was erased, and the app ended before it began the next. */
export function isEraseUnfinished(names: string[]): boolean {
  const { database, erasing } = latestIn(names);
  return names.includes(erasing) && !names.includes(database);
}

/** Every file of the journals before the latest, oldest first. */
export function earlierIn(names: string[]): string[] {
  const latest = latestIn(names).number;
  return names
    .filter(name => numberOf(name) < latest)
    .sort((a, b) => numberOf(a) - numberOf(b));
}

export async function removeEarlierJournals(host: DatabaseHost): Promise<void> {
  for (const name of earlierIn(await host.list())) {
    await host.remove(name);
  }
}

export function isDatabase(name: string): boolean {
  return name === filesOf(numberOf(name)).database;
}
