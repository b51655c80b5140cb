import { errorClassSchema, FRAME_LIMIT, frameSchema } from './schema';
import type { Crash, Frame } from './types';

const LOCATION = /[\s(@/]([\w.-]+):(\d+):(\d+)\)?$/;
/** A line of V8's or Hermes's: `    at save (index.js:1:2)`. */
const INDENTED_LINE = /^ {4}(at |\.\.\. skipping \d+ frames$)/;
/** A line of Firefox's or Safari's: `save@index.js:1:2`. */
const BARE_LINE = /^(?!\s)([^:@]*@)?(\S+:\d+:\d+|\[native code\]|)$/;

/**
 * The lines of a stack that the engine wrote. V8 and Hermes put the message
 * first, and it may quote the journal, on lines that look like frames. So it is
 * cut off by its length, and a stack with anything else in it is not used.
 */
function engineLines(stack: string, message: string): string[] {
  const name = /^[\w$ ]*/.exec(stack)?.[0];
  const header = message ? `${name}: ${message}\n` : `${name}\n`;
  const hasHeader = stack.startsWith(header);
  const lines = stack
    .slice(hasHeader ? header.length : 0)
    .trimEnd()
    .split('\n');
  const shape = hasHeader ? INDENTED_LINE : BARE_LINE;
  return lines.every(line => shape.test(line)) ? lines : [];
}

/** Positions in the app's own `bundles`. Paths and function names are left behind. */
export function parseStack(
  stack: string,
  message: string,
  bundles: string[],
): Frame[] {
  return engineLines(stack, message)
    .flatMap(text => {
      const [, file, line, column] = LOCATION.exec(text) ?? [];
      const frame = frameSchema.safeParse({
        bundle: bundles.find(bundle => bundle === file),
        line: Number(line),
        column: Number(column),
      });
      return frame.success ? [frame.data] : [];
    })
    .slice(0, FRAME_LIMIT);
}

/** All that is kept of something thrown. */
export function traceOf(
  thrown: unknown,
  bundles: string[],
): Pick<Crash, 'errorClass' | 'frames'> {
  if (!(thrown instanceof Error)) {
    return { errorClass: 'other', frames: [] };
  }
  return {
    errorClass: errorClassSchema.safeParse(thrown.name).data ?? 'other',
    frames: parseStack(String(thrown.stack), String(thrown.message), bundles),
  };
}

export function formatFrame({ bundle, line, column }: Frame): string {
  return `${bundle}:${line}:${column}`;
}
