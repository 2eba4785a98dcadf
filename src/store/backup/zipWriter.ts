import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import type {Timestamp} from '../../rules/calendar';
import type {FileService} from '../../services/files';
import {discardFiles} from '../folders';
import {PHOTOS_ENTRY} from './records';
import {MAX_FILE_BYTES, Refusal} from './refusal';

/** Hears how much is done, from 0 to 1. Throwing from it stops the work and undoes it. */
export type OnProgress = (fraction: number) => void;

const PIECE_BYTES = 256 * 1024;
/** More than the headers of one entry take. */
const ENTRY_OVERHEAD_BYTES = 300;

interface ZipContents {
  json: {name: string; bytes: Uint8Array};
  photos: string[];
  at: Timestamp;
}

interface Source {
  entry: ZipDeflate | ZipPassThrough;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

async function sourcesOf(files: FileService, {json, photos}: ZipContents) {
  const sources: Source[] = [
    {
      entry: new ZipDeflate(json.name, {level: 1}),
      size: json.bytes.length,
      read: async (offset, length) => json.bytes.slice(offset, offset + length),
    },
  ];
  for (const name of photos) {
    const uri = files.uri('photos', name);
    sources.push({
      // Photos are compressed already.
      entry: new ZipPassThrough(PHOTOS_ENTRY + name),
      size: await files.size(uri),
      read: (offset, length) => files.read(uri, offset, length),
    });
  }
  return sources;
}

/** Writes a zip file among the exports a piece at a time, and gives it ready to share. */
export async function writeZip(
  files: FileService,
  name: string,
  contents: ZipContents,
  onProgress: OnProgress,
) {
  const sources = await sourcesOf(files, contents);
  const total = sources.reduce((sum, {size}) => sum + size, 0);
  if (total + sources.length * ENTRY_OVERHEAD_BYTES > MAX_FILE_BYTES) {
    throw new Refusal({cause: 'fileTooLarge'});
  }

  const output: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, bytes) => output.push(error ?? bytes));
  async function writeOutput() {
    for (const piece of output.splice(0)) {
      if (piece instanceof Error) {
        throw piece;
      }
      await files.append('exports', name, piece);
    }
  }

  await discardFiles(files, 'exports', [name]);
  try {
    let done = 0;
    for (const {entry, size, read} of sources) {
      entry.mtime = contents.at;
      zip.add(entry);
      let offset = 0;
      do {
        const length = Math.min(PIECE_BYTES, size - offset);
        entry.push(await read(offset, length), offset + length === size);
        await writeOutput();
        offset += length;
        done += length;
        onProgress(done / total);
      } while (offset < size);
    }
    zip.end();
    await writeOutput();
  } catch (error) {
    await discardFiles(files, 'exports', [name]);
    throw error;
  }
  return {uri: files.uri('exports', name), name, mimeType: 'application/zip'};
}
