import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { JSONParser, TokenType } from '@streamparser/json';
import { RuleError } from '@/utils/errors';
import { formatNumber } from '@/utils/time/format';
import { checkLimit } from '../refusals';

// The parser expects this global, which Hermes lacks.
globalThis.TextDecoder ??= TextDecoder;

/** Counted as already read, so that no short file is too dense. */
const SPARE_KILOBYTES = 1000;

/** Hears each token, and refuses the file as soon as it passes a limit. */
function limitChecker(): (parsed: {
  token: TokenType;
  offset: number;
}) => void {
  let depth = 0;
  let containers = 0;
  let values = 1;
  return ({ token, offset }) => {
    if (token === TokenType.COMMA) {
      checkLimit('values', ++values);
    } else if (
      token === TokenType.LEFT_BRACE ||
      token === TokenType.LEFT_BRACKET
    ) {
      checkLimit('depth', ++depth);
      checkLimit('containers', ++containers);
      checkLimit('density', containers / (SPARE_KILOBYTES + offset / 1000));
    } else if (
      token === TokenType.RIGHT_BRACE ||
      token === TokenType.RIGHT_BRACKET
    ) {
      depth--;
    }
  };
}

/**
 * Parses JSON a piece at a time, since `JSON.parse` would hold the screen for
 * seconds on a long journal. What is wrong with the text is a `RuleError`.
 */
export async function parseJson(
  pieces: AsyncIterable<string>,
): Promise<unknown> {
  let root: unknown;
  let wholeEntries = 0;
  const parser = new JSONParser({ paths: ['$', '$.entries.*'] });
  parser.onToken = limitChecker();
  parser.onValue = ({ value, stack }) => {
    if (stack.length === 0) {
      root = value;
    } else {
      wholeEntries++;
    }
  };

  // The parser's own errors quote the file, so they go no further than here.
  const refuseAs =
    (describe: (where: string) => string) =>
    (error: Error): never => {
      const where = wholeEntries
        ? ` after entry ${formatNumber(wholeEntries)}`
        : '';
      throw error instanceof RuleError ? error : new RuleError(describe(where));
    };

  parser.onError = refuseAs(
    where => `This file is damaged: it isn't valid JSON${where}.`,
  );
  for await (const text of pieces) {
    parser.write(text);
  }
  if (!parser.isEnded) {
    parser.onError = refuseAs(
      where => `This file is cut off${where}. Copy or export it again.`,
    );
    parser.end();
  }
  return root;
}
