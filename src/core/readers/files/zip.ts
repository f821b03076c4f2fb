import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { Refusal } from '@/core/aviation/refusal';

// fflate's own unzip cannot be stopped when a member outgrows its stated size, and checks no CRC.
// So the zip's directory is read here, and fflate inflates a little at a time.

type ZipEntry = {
  name: string;
  sizeBytes: number;
  crc: number;
  isStored: boolean;
  packed: Uint8Array;
};

const END_OF_DIRECTORY = 0x06054b50;
const END_RECORD_BYTES = 22;
const DIRECTORY_RECORD_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ENCRYPTED_FLAG = 1;
const ZIP64_SIZE = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;

const DAMAGED = 'The zip is damaged or cut short.';

// Deflate packs about a thousand to one at most, so one step gives no more than 17 MB.
const STEP_BYTES = 16 * 1024;

function readDirectory(zip: Uint8Array): ZipEntry[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  const short = (offset: number): number => view.getUint16(offset, true);
  const long = (offset: number): number => view.getUint32(offset, true);

  let end = zip.length - END_RECORD_BYTES;
  while (long(end) !== END_OF_DIRECTORY) end -= 1;

  const entries: ZipEntry[] = [];
  let record = long(end + 16);
  // A zip that was cut short may end in the directory of a zip inside it.
  if (record + long(end + 12) !== end) throw new Refusal('The zip is damaged, cut short or in ZIP64 form.');
  while (entries.length < short(end + 10)) {
    const nameStart = record + DIRECTORY_RECORD_BYTES;
    const nameEnd = nameStart + short(record + 28);
    const name = strFromU8(zip.subarray(nameStart, nameEnd));
    const method = short(record + 10);
    const sizeBytes = long(record + 24);
    if (short(record + 8) & ENCRYPTED_FLAG) throw new Refusal('The zip needs a password.');
    if ((method !== STORED && method !== DEFLATED) || sizeBytes === ZIP64_SIZE) {
      throw new Refusal(
        'The zip is packed in a way that cannot be read. Zip it again with standard settings.',
      );
    }
    const header = long(record + 42);
    const start = header + LOCAL_HEADER_BYTES + short(header + 26) + short(header + 28);
    const packed = zip.subarray(start, start + long(record + 20));
    entries.push({ name, sizeBytes, crc: long(record + 16), isStored: method === STORED, packed });
    record = nameEnd + short(record + 30) + short(record + 32);
  }
  if (record !== end) throw new Refusal(DAMAGED);
  return entries;
}

function inflate({ name, packed, sizeBytes }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    if (length + chunk.length > sizeBytes) throw new Refusal(`${name} unpacks to more than the zip says.`);
    bytes.set(chunk, length);
    length += chunk.length;
  });
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    inflater.push(packed.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= packed.length);
  }
  return bytes;
}

// Damage shows as a read past the end of the file, or as an error from the inflater.
function refusingDamage<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(DAMAGED, { cause: error });
  }
}

export function listZip(zip: Uint8Array): ZipEntry[] {
  return refusingDamage(() => readDirectory(zip));
}

export function unpackEntry(entry: ZipEntry): Uint8Array {
  const bytes = entry.isStored ? entry.packed : refusingDamage(() => inflate(entry));
  if (bytes.length !== entry.sizeBytes || crc32(bytes) >>> 0 !== entry.crc) {
    throw new Refusal(`${entry.name} is damaged in the zip.`);
  }
  return bytes;
}
