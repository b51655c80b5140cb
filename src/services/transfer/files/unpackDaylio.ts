import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  strFromU8,
  Unzip,
  UnzipInflate,
  type UnzipDecoderConstructor,
  type UnzipFile,
} from 'fflate';
import { RuleError } from '@/utils/errors';
import { IMPORT_LIMIT_MB, sizeProblem } from '../format';
import { IS_WORKBOOK, NOT_A_JOURNAL } from '../refusals';

const MEMBER = 'backup.daylio';

/** What only the zips of Excel, LibreOffice and Numbers hold. */
const WORKBOOK_MEMBER = /^(xl\/|content\.xml$|Index\/)/;

/** A slice can inflate to a thousand times its size. */
const SLICE_BYTES = 8 * 1024;

const DAMAGED = 'This backup is damaged or cut off. Copy or export it again.';

/** Inflates the one member, and lets the photos go by. */
class MemberInflater extends UnzipInflate {
  constructor(name: string) {
    super();
    if (name !== MEMBER) {
      this.push = () => {};
    }
  }
}

function checkSize(bytes: number): void {
  if (sizeProblem(bytes)) {
    throw new RuleError(
      `This backup is too large: it unpacks to more than ${IMPORT_LIMIT_MB} MB of text.`,
    );
  }
}

function orDamaged<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError(DAMAGED);
  }
}

/** The member's bytes. Nothing after it is read. */
async function* inflateMember(
  zip: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const inflated: Uint8Array[] = [];
  const member = { isFound: false, isWhole: false, size: 0 };

  const unzip = new Unzip((file: UnzipFile) => {
    if (WORKBOOK_MEMBER.test(file.name)) {
      throw new RuleError(IS_WORKBOOK);
    }
    file.ondata = () => {};
    if (file.name === MEMBER) {
      checkSize(file.originalSize ?? 0);
      member.isFound = true;
      file.ondata = (error, bytes, isLast) => {
        if (error) {
          throw error;
        }
        checkSize((member.size += bytes.length));
        inflated.push(bytes);
        member.isWhole = isLast;
      };
    }
    // A member that is not started is kept in memory.
    file.start();
  });
  unzip.register(MemberInflater as UnzipDecoderConstructor);

  for await (const piece of zip) {
    for (let start = 0; start < piece.length; start += SLICE_BYTES) {
      orDamaged(() => unzip.push(piece.subarray(start, start + SLICE_BYTES)));
      yield* inflated.splice(0);
      if (member.isWhole) {
        return;
      }
    }
  }
  orDamaged(() => unzip.push(new Uint8Array(), true));
  throw new RuleError(
    member.isFound ? DAMAGED : `${NOT_A_JOURNAL} Unpack a zip file first.`,
  );
}

/** The JSON bytes of a Daylio backup: a zip, one member of which is base64. */
export async function* unpackDaylio(
  zip: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  // Base64 is decoded four characters at a time.
  let rest = '';
  for await (const bytes of inflateMember(zip)) {
    const text = rest + strFromU8(bytes, true).replace(/\s+/g, '');
    const end = text.length - (text.length % 4);
    rest = text.slice(end);
    yield orDamaged(() => fromBase64(text.slice(0, end)));
  }
  yield orDamaged(() => fromBase64(rest));
}
