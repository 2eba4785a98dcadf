import {Inflate, strFromU8, ZipPassThrough} from 'fflate';
import {Refusal} from './refusal';

// Entries are found through the zip's directory. fflate's streaming reader looks for
// signatures instead, so it cuts short a photo that happens to hold one, and it checks no CRC.

export interface ReadableFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  encrypted: boolean;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

const HEADER = {signature: 'PK\x03\x04', length: 30};
const DIRECTORY_RECORD = {signature: 'PK\x01\x02', length: 46};
const END_RECORD = {signature: 'PK\x05\x06', length: 22};
const LONGEST_COMMENT = 65_535;
const MAX_DIRECTORY_BYTES = 20_000_000;
const [STORED, DEFLATED] = [0, 8];
/** Deflate can grow a thousandfold, so its pieces are small. */
const PIECE_BYTES = {stored: 256 * 1024, deflated: 32 * 1024};

const damaged = () => new Refusal({cause: 'damaged'});

function fieldsAt(bytes: Uint8Array, offset: number, record: typeof HEADER) {
  if (
    offset + record.length > bytes.length ||
    strFromU8(bytes.subarray(offset, offset + 4), true) !== record.signature
  ) {
    throw damaged();
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset);
  return {
    uint16: (at: number) => view.getUint16(at, true),
    uint32: (at: number) => view.getUint32(at, true),
    int32: (at: number) => view.getInt32(at, true),
  };
}

function readRange(file: ReadableFile, offset: number, length: number) {
  if (offset + length > file.size) {
    throw damaged();
  }
  return file.read(offset, length);
}

export async function isZip(file: ReadableFile) {
  const start = await file.read(0, Math.min(file.size, 4));
  return strFromU8(start, true) === HEADER.signature;
}

async function readDirectory(file: ReadableFile) {
  const tailLength = Math.min(file.size, END_RECORD.length + LONGEST_COMMENT);
  const tail = await file.read(file.size - tailLength, tailLength);
  const endOffset = strFromU8(tail, true).lastIndexOf(
    END_RECORD.signature,
    tailLength - END_RECORD.length,
  );
  if (endOffset < 0) {
    throw new Refusal({cause: 'cutOff'});
  }
  const {uint32} = fieldsAt(tail, endOffset, END_RECORD);
  const [length, offset] = [uint32(12), uint32(16)];
  if (length > MAX_DIRECTORY_BYTES) {
    throw damaged();
  }
  return readRange(file, offset, length);
}

export async function listEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const directory = await readDirectory(file);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const {uint16, uint32, int32} = fieldsAt(
      directory,
      offset,
      DIRECTORY_RECORD,
    );
    const nameStart = offset + DIRECTORY_RECORD.length;
    const nameEnd = nameStart + uint16(28);
    entries.push({
      // PowerShell writes backslashes.
      name: strFromU8(directory.subarray(nameStart, nameEnd), true).replaceAll(
        '\\',
        '/',
      ),
      encrypted: uint16(8) % 2 === 1,
      method: uint16(10),
      crc: int32(16),
      packedSize: uint32(20),
      size: uint32(24),
      headerOffset: uint32(42),
    });
    const [extraLength, commentLength] = [uint16(30), uint16(32)];
    offset = nameEnd + extraLength + commentLength;
  }
  return entries;
}

function createInflater() {
  const output: Uint8Array[] = [];
  const inflate = new Inflate(bytes => output.push(bytes));
  return (packed: Uint8Array, last: boolean) => {
    try {
      inflate.push(packed, last);
    } catch {
      throw damaged();
    }
    return output.splice(0);
  };
}

/** Hands over the entry's content a piece at a time, and rejects if it is not what was packed. */
export async function readEntry(
  file: ReadableFile,
  {encrypted, method, crc, packedSize, size, headerOffset}: ZipEntry,
  onPiece: (bytes: Uint8Array, offset: number) => Promise<void> | void,
) {
  if (encrypted || (method !== STORED && method !== DEFLATED)) {
    throw new Refusal({cause: 'locked'});
  }
  const header = await readRange(file, headerOffset, HEADER.length);
  const {uint16} = fieldsAt(header, 0, HEADER);
  const [nameLength, extraLength] = [uint16(26), uint16(28)];
  const start = headerOffset + HEADER.length + nameLength + extraLength;
  const inflate = method === DEFLATED ? createInflater() : undefined;
  const step = inflate ? PIECE_BYTES.deflated : PIECE_BYTES.stored;

  // fflate offers its CRC only as part of an entry that is being written.
  const tally = new ZipPassThrough('');
  tally.ondata = () => {};
  for (let offset = 0; offset < packedSize; offset += step) {
    const length = Math.min(step, packedSize - offset);
    const packed = await readRange(file, start + offset, length);
    const pieces = inflate?.(packed, offset + length === packedSize) ?? [
      packed,
    ];
    for (const piece of pieces) {
      if (tally.size + piece.length > size) {
        throw damaged();
      }
      await onPiece(piece, tally.size);
      tally.push(piece);
    }
  }
  tally.push(new Uint8Array(), true);
  if (tally.size !== size || tally.crc !== crc) {
    throw damaged();
  }
}
