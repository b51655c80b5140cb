import { readFileSync } from 'node:fs';

const EMOTION_NAMES = JSON.parse(
  readFileSync('src/assets/emotions.json', 'utf8'),
).map(({ name }) => name);

/** The catalogue's emotions that stand in the text as words, `_` counting as a gap. */
export function emotionsIn(text: string): string[] {
  return EMOTION_NAMES.filter(name =>
    new RegExp(`(?<![a-z\\d])${name}(?![a-z\\d])`, 'i').test(text),
  );
}

export function fieldsOf({ attributes }) {
  return Object.fromEntries(
    attributes.map(({ key, value }) => [key, value.stringValue]),
  );
}

/** The log records of a diagnostics report, each as one flat object. */
export function recordsOf(report: string) {
  return JSON.parse(report)
    .resourceLogs.flatMap(({ scopeLogs }) => scopeLogs)
    .flatMap(({ logRecords }) => logRecords)
    .map(record => ({
      name: record.body.stringValue,
      ...fieldsOf(record),
    }));
}
