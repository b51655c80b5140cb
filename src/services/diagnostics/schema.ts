import * as z from 'zod/mini';
import { STORAGE_CODES } from '@/utils/errors';
import { DURATION_RANGES } from './ranges';

// Everything that diagnostics can hold. No field takes free text, and
// docs/diagnostics.md lists each one.

export const FRAME_LIMIT = 20;
export const TRAIL_LIMIT = 5;

export const WATCHED_SETTINGS = [
  'theme',
  'splitCells',
  'lockEnabled',
  'backupEnabled',
] as const;

export const screenSchema = z.enum([
  'Year',
  'YearPicture',
  'OnThisDay',
  'Month',
  'Day',
  'Wheel',
  'Entry',
  'Search',
  'Insights',
  'Settings',
  'Tags',
  'Diagnostics',
  'About',
  'Import',
  'Reminders',
  'Summary',
]);

function named<Name extends string, Shape extends z.core.$ZodShape>(
  name: Name,
  shape: Shape,
) {
  return z.strictObject({ name: z.literal(name), ...shape });
}

const usageEvents = [
  named('app_opened', {}),
  named('screen_opened', { screen: screenSchema }),
  named('entry_saved', {
    route: z.enum([
      'wheel',
      'finder',
      'again',
      'insights',
      'reminder',
      'link',
      'draft',
      'edit',
    ]),
  }),
  named('entry_deleted', {}),
  named('entry_restored', {}),
  named('tag_changed', {
    action: z.enum(['created', 'renamed', 'merged', 'deleted']),
  }),
  named('search_run', { by: z.enum(['keyword', 'filters', 'both']) }),
  named('patterns_opened', {}),
  named('export_run', {
    format: z.enum(['json', 'csv']),
    outcome: z.enum(['done', 'cancelled', 'failed']),
  }),
  named('import_run', {
    source: z.enum(['file', 'backup']),
    outcome: z.enum(['done', 'cancelled', 'refused', 'failed']),
  }),
  named('backup_run', {
    outcome: z.enum(['done', 'offline', 'conflict', 'failed']),
  }),
  named('setting_changed', { setting: z.enum(WATCHED_SETTINGS) }),
  named('journal_erased', {}),
] as const;

export const usageSchema = z.discriminatedUnion('name', usageEvents);

export const timingSchema = named('timing', {
  operation: z.enum(['launch', 'save', 'search']),
  duration: z.enum(DURATION_RANGES.map(({ label }) => label)),
});

export const errorClassSchema = z.enum([
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'URIError',
  'EvalError',
  'AggregateError',
  'AbortError',
  'InvalidStateError',
  'NotAllowedError',
  'NotFoundError',
  'QuotaExceededError',
  'SecurityError',
  'RuleError',
  'StorageError',
  'other',
]);

const position = z.int().check(z.gte(0), z.lte(99_999_999));

export const frameSchema = z.strictObject({
  bundle: z.string().check(z.regex(/^[\w.-]{1,80}\.(js|bundle|jsbundle)$/)),
  line: position,
  column: position,
});

export const crashSchema = named('crash', {
  kind: z.enum(['render', 'uncaught', 'fatal', 'promise', 'storage']),
  errorClass: errorClassSchema,
  code: z.optional(z.enum(STORAGE_CODES)),
  frames: z.array(frameSchema).check(z.maxLength(FRAME_LIMIT)),
  screen: z.optional(screenSchema),
  trail: z
    .array(z.enum(usageEvents.flatMap(({ shape }) => shape.name.def.values)))
    .check(z.maxLength(TRAIL_LIMIT)),
});

export const factSchema = z.discriminatedUnion('name', [
  ...usageEvents,
  timingSchema,
  crashSchema,
]);

export const contextSchema = z.strictObject({
  appVersion: z.string().check(z.regex(/^\d+\.\d+\.\d+(-[a-z]+\.\d+)?$/)),
  platform: z.enum(['ios', 'android', 'web']),
  systemVersion: z.int().check(z.gte(0), z.lte(999)),
});

/** How often one fact came up in a week, and how many of those times a collector has had. */
export const tallySchema = z.strictObject({
  /** The week's Monday. */
  week: z.iso.date(),
  context: contextSchema,
  fact: factSchema,
  count: z.int().check(z.gte(1)),
  sent: z.int().check(z.gte(0)),
});
