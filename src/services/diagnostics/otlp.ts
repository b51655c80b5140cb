import { COUNT_RANGES, rangeOf } from './ranges';
import { tallySchema } from './schema';
import { formatFrame } from './stack';
import { identityOf } from './tallies';
import type { Context, Fact, Tally } from './types';

const SEVERITY = { info: 9, error: 17, fatal: 21 };

type Fields = Record<string, string | undefined>;

function attributes(fields: Fields): object[] {
  return Object.entries(fields)
    .filter(([, text]) => text)
    .map(([key, stringValue]) => ({ key, value: { stringValue } }));
}

function resourceOf({ appVersion, platform, systemVersion }: Context): object {
  return {
    attributes: attributes({
      'service.name': 'huefelt',
      'service.version': appVersion,
      'os.name': platform,
      'os.version': String(systemVersion),
    }),
  };
}

function fieldsOf(fact: Fact): Fields {
  if (fact.name !== 'crash') {
    return { ...fact, name: undefined };
  }
  return {
    kind: fact.kind,
    'exception.type': fact.errorClass,
    'exception.stacktrace': fact.frames.map(formatFrame).join('\n'),
    code: fact.code,
    screen: fact.screen,
    trail: fact.trail.join(' '),
  };
}

function severityOf(fact: Fact): number {
  if (fact.name !== 'crash') {
    return SEVERITY.info;
  }
  return fact.kind === 'fatal' ? SEVERITY.fatal : SEVERITY.error;
}

function recordOf({ week, fact, count }: Tally): object {
  return {
    timeUnixNano: `${Date.parse(week)}000000`,
    severityNumber: severityOf(fact),
    body: { stringValue: fact.name },
    attributes: attributes({
      ...fieldsOf(fact),
      count: rangeOf(count, COUNT_RANGES),
    }),
  };
}

/** By week, then alphabetically, so that the order tells nothing of what came first. */
function inReportOrder(a: Tally, b: Tally): number {
  return a.week + identityOf(a) < b.week + identityOf(b) ? -1 : 1;
}

/**
 * The one form in which diagnostics leave the device, shared or sent: an OTLP
 * logs request in JSON, with a line for each record.
 */
export function writeReport(tallies: Tally[]): string {
  const groups = new Map<string, { context: Context; logRecords: object[] }>();
  const checked = tallies.map(tally => tallySchema.parse(tally));
  for (const tally of checked.sort(inReportOrder)) {
    const key = JSON.stringify(tally.context);
    const group = groups.get(key) ?? { context: tally.context, logRecords: [] };
    group.logRecords.push(recordOf(tally));
    groups.set(key, group);
  }
  const resourceLogs = [...groups.values()].map(({ context, logRecords }) => ({
    resource: resourceOf(context),
    scopeLogs: [{ logRecords }],
  }));
  return JSON.stringify({ resourceLogs }).replace(/\{"timeUnixNano"/g, '\n$&');
}
