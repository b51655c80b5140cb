// Prints a shared diagnostics report, with its stack frames mapped to source lines.
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import {
  FlattenMap,
  originalPositionFor,
  sourceContentFor,
} from '@jridgewell/trace-mapping';
import * as z from 'zod';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const BUILD_FOLDERS = [
  'dist/web',
  'ios/build',
  'android/app/build/generated/sourcemaps',
];
const USAGE = `Usage: npm run diagnostics -- <report> [--maps <file or folder>]...

Prints a report with its stack frames mapped to source lines. Without --maps,
source maps are looked for in ${BUILD_FOLDERS.join(', ')}.`;

// A report comes from a stranger, so none of it may steer the terminal.
const text = z.string().regex(/^[ -~\n]*$/);
const attributes = z
  .array(z.object({ key: text, value: z.object({ stringValue: text }) }))
  .transform(list =>
    Object.fromEntries(list.map(({ key, value }) => [key, value.stringValue])),
  );
const logRecord = z
  .object({
    timeUnixNano: z.string().regex(/^\d{1,19}$/),
    body: z.object({ stringValue: text }),
    attributes,
  })
  .transform(record => ({
    week: new Date(Number(record.timeUnixNano.slice(0, -6)))
      .toISOString()
      .slice(0, 10),
    name: record.body.stringValue,
    fields: record.attributes,
  }));
const reportSchema = z.object({
  resourceLogs: z.array(
    z.object({
      resource: z.object({ attributes }),
      scopeLogs: z.array(z.object({ logRecords: z.array(logRecord) })),
    }),
  ),
});

/** npm runs scripts from the project's root, whichever folder it was called in. */
function existing(given) {
  const file = path.resolve(process.env.INIT_CWD ?? '.', given);
  if (!existsSync(file)) {
    throw new Error(`${given} does not exist.`);
  }
  return file;
}

function readAs(what, file, interpret) {
  try {
    // The decoder drops a byte-order mark.
    return interpret(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch {
    throw new Error(`${file} is not a whole ${what}.`);
  }
}

function filesIn(place) {
  return statSync(place).isDirectory()
    ? readdirSync(place, { recursive: true }).map(name =>
        path.join(place, name),
      )
    : [place];
}

/** Finds a bundle's map by its name, `<bundle>.map`, and reads it once. */
function mapFinder(places) {
  const files = places.flatMap(filesIn);
  const maps = new Map();
  return bundle => {
    const file = files.find(name => path.basename(name) === `${bundle}.map`);
    if (file && !maps.has(file)) {
      maps.set(
        file,
        readAs('source map', file, json => new FlattenMap(json)),
      );
    }
    return maps.get(file);
  };
}

function describeFrame(frame, mapOf) {
  const [, bundle, line, column] = /^(.+):([1-9]\d*):(\d+)$/.exec(frame) ?? [];
  const map = bundle && mapOf(bundle);
  if (!map) {
    return [`at ${frame} (no source map)`];
  }
  // Browsers count columns from 1. Hermes gives a bytecode offset, from 0.
  const firstColumn = bundle.endsWith('.js') ? 1 : 0;
  const origin = originalPositionFor(map, {
    line: Number(line),
    column: Math.max(Number(column) - firstColumn, 0),
  });
  if (origin.source === null) {
    return [`at ${frame} (not in the source map)`];
  }
  const file = origin.source.replace(ROOT, '').replace(/^(\.\.\/)+/, '');
  const code = sourceContentFor(map, origin.source)?.split('\n')[
    origin.line - 1
  ];
  const place = `at ${file}:${origin.line}:${origin.column + 1}`;
  return code && !file.includes('node_modules/')
    ? [place, `    ${code.trim()}`]
    : [place];
}

function describeRecord({ name, fields }, mapOf) {
  const { count, trail, 'exception.stacktrace': stack, ...rest } = fields;
  const details = Object.entries(rest).map(([key, value]) => `${key}=${value}`);
  const below = [
    ...(trail ? [`after ${trail}`] : []),
    ...(stack?.split('\n') ?? []).flatMap(frame => describeFrame(frame, mapOf)),
  ];
  return [
    `  ${[name, ...details].join(' ')} (${count})`,
    ...below.map(line => `      ${line}`),
  ];
}

function describeBuild({ resource, scopeLogs }, mapOf) {
  const about = resource.attributes;
  const records = scopeLogs.flatMap(({ logRecords }) => logRecords);
  return [
    `Huefelt ${about['service.version']} on ${about['os.name']} ${about['os.version']}`,
    ...records.flatMap((record, index) => [
      ...(record.week === records[index - 1]?.week
        ? []
        : ['', `Week of ${record.week}`]),
      ...describeRecord(record, mapOf),
    ]),
  ].join('\n');
}

/**
 * A web bundle's name holds its hash. A phone's is the same in every release, so
 * this checkout's maps would put another version's frames on the wrong lines.
 */
function builtHere({ resource: { attributes: about } }) {
  const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json')));
  return about['os.name'] === 'web' || about['service.version'] === version
    ? BUILD_FOLDERS.map(folder => path.join(ROOT, folder)).filter(existsSync)
    : [];
}

function run() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      maps: { type: 'string', multiple: true },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    return USAGE;
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const { resourceLogs } = readAs(
    'Huefelt diagnostics report',
    existing(positionals[0]),
    reportSchema.parse,
  );
  const builds = resourceLogs.map(build =>
    describeBuild(
      build,
      mapFinder(values.maps?.map(existing) ?? builtHere(build)),
    ),
  );
  return builds.join('\n\n') || 'The report is empty.';
}

try {
  console.log(run());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
