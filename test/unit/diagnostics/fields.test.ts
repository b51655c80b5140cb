import { readFileSync } from 'node:fs';
import { writeReport } from '@/services/diagnostics/otlp';
import { COUNT_RANGES } from '@/services/diagnostics/ranges';
import { contextSchema, factSchema } from '@/services/diagnostics/schema';
import { emotionsIn, fieldsOf } from '../../support/reports';
import { valuesOf } from './everyEvent';

/** The only fields that are not chosen from a list. */
const UNLISTED = {
  appVersion: ['1.0.0'],
  systemVersion: [15],
  frames: [{ bundle: 'main.jsbundle', line: 1, column: 2 }],
};
const DESCRIBED_IN_WORDS = [
  'service.version',
  'os.version',
  'timeUnixNano',
  'body',
  'exception.stacktrace',
];

/** Objects that between them take every value that a schema allows. */
function samplesOf({ shape }) {
  const choices = Object.entries(shape).map(([key, field]) => {
    const values = valuesOf(field) ?? UNLISTED[key];
    return values.map(value => ({
      [key]: field.def.element ? [value] : value,
    }));
  });
  const first = Object.assign({}, ...choices.map(([choice]) => choice));
  return choices.flat().map(choice => ({ ...first, ...choice }));
}

const FULLEST_REPORT = writeReport(
  samplesOf(contextSchema).flatMap(context =>
    factSchema.def.options.flatMap(samplesOf).map((fact, index) => ({
      week: '2026-03-09',
      context,
      fact,
      count: COUNT_RANGES[index % COUNT_RANGES.length].from,
      sent: 0,
    })),
  ),
);

function rowsOf(record, fields) {
  return Object.entries(fields).flatMap(([field, value]) =>
    DESCRIBED_IN_WORDS.includes(field)
      ? `${record} ${field}`
      : `${record} ${field} ${value}`,
  );
}

function reportedRows() {
  return JSON.parse(FULLEST_REPORT).resourceLogs.flatMap(
    ({ resource, scopeLogs }) => [
      ...rowsOf('resource', fieldsOf(resource)),
      ...scopeLogs[0].logRecords.flatMap(({ attributes, ...record }) => {
        const { count, ...own } = fieldsOf({ attributes });
        const name = record.body.stringValue;
        const rows = rowsOf(name, own);
        return [
          ...rowsOf('any', { ...record, count }),
          ...(rows.length ? rows : [name]),
        ];
      }),
    ],
  );
}

function documentedRows() {
  const [, section] = /^## Every field$(.*?)^## /ms.exec(
    readFileSync('docs/diagnostics.md', 'utf8'),
  );
  return section
    .split('\n')
    .filter(line => /^\| (?!record|-)/.test(line))
    .flatMap(line => {
      const [, records, field, values] = line.split('|');
      return records
        .match(/\w+/g)
        .flatMap(record =>
          (values.match(/`.+?`/g) ?? ['']).map(value =>
            `${record} ${field} ${value}`.replace(/[`\s]+/g, ' ').trim(),
          ),
        );
    });
}

test('the docs list every field and value that a report can hold, and no other', () => {
  expect(documentedRows().sort()).toEqual([...new Set(reportedRows())].sort());
});

test('no word that a report can hold is the name of an emotion', () => {
  expect(emotionsIn('storage_low, "Content"')).toEqual(['Content', 'Low']);
  expect(emotionsIn(FULLEST_REPORT)).toEqual([]);
});
