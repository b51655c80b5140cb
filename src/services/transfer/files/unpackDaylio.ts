import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  Inflate,
  strFromU8,
  Unzip,
  UnzipInflate,
  UnzipPassThrough,
  type UnzipFile,
} from 'fflate';
import { stepOf } from '@/services/db/progress';
import type { ByteSource } from '@/types/files';
import type { Progress } from '@/types/import';
import { RuleError } from '@/utils/errors';
import { IMPORT_LIMIT_MB, sizeProblem } from '../format';
import { letScreenDraw } from '../letScreenDraw';
import { IS_WORKBOOK, NOT_A_JOURNAL } from '../refusals';
import { bytePieces } from './pieces';

const MEMBER = 'backup.daylio';

/** What only the zips of Excel, LibreOffice and Numbers hold. */
const WORKBOOK_MEMBER = /^(xl\/|content\.xml$|Index\/)/;

/** A slice can inflate to a thousand times its size. */
const SLICE_BYTES = 8 * 1024;

const BYTES_BETWEEN_PAUSES = 1e6;

// How much of the time has passed once the member is found, and once it is measured.
const FOUND = 0.3;
const MEASURED = 0.4;

const DAMAGED = 'This backup is damaged or cut off. Copy or export it again.';

/** A member as it lies in the zip. */
interface PackedMember {
  slices: Uint8Array[];
  isDeflated: boolean;
}

/** Hands a deflated member on as it is, so that no photo is inflated. */
class DeflatedPassThrough extends UnzipPassThrough {
  static override compression = UnzipInflate.compression;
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

/** Nothing after the member is read. */
async function findMember(
  zip: AsyncIterable<Uint8Array>,
): Promise<PackedMember> {
  let member: PackedMember | undefined;
  let size = 0;
  let isWhole = false;

  const unzip = new Unzip((file: UnzipFile) => {
    if (WORKBOOK_MEMBER.test(file.name)) {
      throw new RuleError(IS_WORKBOOK);
    }
    file.ondata = () => {};
    if (file.name === MEMBER) {
      checkSize(file.originalSize ?? 0);
      const slices: Uint8Array[] = [];
      member = {
        slices,
        isDeflated: file.compression === UnzipInflate.compression,
      };
      file.ondata = (error, bytes, isLast) => {
        if (error) {
          throw error;
        }
        checkSize((size += bytes.length));
        slices.push(bytes);
        isWhole = isLast;
      };
    }
    // A member that is not started is kept in memory.
    file.start();
  });
  unzip.register(DeflatedPassThrough);

  for await (const piece of zip) {
    for (let start = 0; start < piece.length; start += SLICE_BYTES) {
      orDamaged(() => unzip.push(piece.subarray(start, start + SLICE_BYTES)));
      if (member && isWhole) {
        return member;
      }
    }
  }
  orDamaged(() => unzip.push(new Uint8Array(), true));
  throw new RuleError(
    member ? DAMAGED : `${NOT_A_JOURNAL} Unpack a zip file first.`,
  );
}

/** The member's bytes, with pauses in which progress is reported and the screen can draw. */
async function* inflate(
  { slices, isDeflated }: PackedMember,
  onProgress: Progress,
): AsyncGenerator<Uint8Array> {
  const inflated: Uint8Array[] = [];
  const keep = (bytes: Uint8Array): unknown => inflated.push(bytes);
  const inflater = isDeflated ? new Inflate(keep) : { push: keep };
  let sincePause = 0;

  for (const [n, slice] of slices.entries()) {
    orDamaged(() => inflater.push(slice, n === slices.length - 1));
    for (const bytes of inflated.splice(0)) {
      yield bytes;
      sincePause += bytes.length;
    }
    if (sincePause > BYTES_BETWEEN_PAUSES) {
      sincePause = 0;
      onProgress((n + 1) / slices.length);
      await letScreenDraw();
    }
  }
}

/** The JSON bytes of a Daylio backup: a zip, one member of which is base64. */
export async function* unpackDaylio(
  zip: ByteSource,
  onProgress: Progress,
): AsyncGenerator<Uint8Array> {
  const member = await findMember(
    bytePieces(zip, stepOf(onProgress, 0, FOUND)),
  );
  // A zip need not state a member's size, and measuring it is far quicker than parsing it.
  const onMeasuring = stepOf(onProgress, FOUND, MEASURED);
  let size = 0;
  for await (const bytes of inflate(member, onMeasuring)) {
    checkSize((size += bytes.length));
  }

  // Base64 is decoded four characters at a time.
  let rest = '';
  for await (const bytes of inflate(member, stepOf(onProgress, MEASURED, 1))) {
    const text = rest + strFromU8(bytes, true).replace(/\s+/g, '');
    const end = text.length - (text.length % 4);
    rest = text.slice(end);
    yield orDamaged(() => fromBase64(text.slice(0, end)));
  }
  yield orDamaged(() => fromBase64(rest));
}
