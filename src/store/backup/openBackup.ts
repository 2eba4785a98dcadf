import type {Timestamp} from '../../rules/calendar';
import type {FileService} from '../../services/files';
import {photoNamesOf} from '../folders';
import type {UserData} from '../userData';
import {decodeRecords, PHOTOS_ENTRY, RECORDS_ENTRY} from './records';
import {MAX_FILE_BYTES, MAX_RECORDS_BYTES, Refusal} from './refusal';
import {
  isZip,
  listEntries,
  readEntry,
  type ReadableFile,
  type ZipEntry,
} from './zipReader';

export interface Backup {
  createdAt: Timestamp;
  data: UserData;
  file: ReadableFile;
  /** The photos in the file that an item refers to, by name. */
  photos: Map<string, ZipEntry>;
  /** Those that are neither in the file nor on this phone. */
  missingPhotos: Set<string>;
}

function limitRecords(size: number) {
  if (size > MAX_RECORDS_BYTES) {
    throw new Refusal({cause: 'recordsTooLarge'});
  }
}

async function openJson(file: ReadableFile) {
  limitRecords(file.size);
  return {records: await file.read(0, file.size), findPhoto: () => undefined};
}

async function openZip(file: ReadableFile) {
  const entries = await listEntries(file);
  // Zipping the unpacked folder again puts everything one level down.
  const [json, another] = entries.filter(
    ({name}) => name.split('/').at(-1) === RECORDS_ENTRY,
  );
  if (!json || another) {
    throw new Refusal({cause: json ? 'severalBackups' : 'notBackup'});
  }
  limitRecords(json.size);
  const records = new Uint8Array(json.size);
  await readEntry(file, json, (bytes, offset) => records.set(bytes, offset));
  const folder = json.name.slice(0, -RECORDS_ENTRY.length) + PHOTOS_ENTRY;
  const byName = new Map(entries.map(entry => [entry.name, entry]));
  return {records, findPhoto: (name: string) => byName.get(folder + name)};
}

/** Reads and checks a zip, or its JSON alone, and changes nothing. Rejects with a Refusal. */
export async function openBackup(
  files: FileService,
  uri: string,
): Promise<Backup> {
  const file: ReadableFile = {
    size: await files.size(uri),
    read: (offset, length) => files.read(uri, offset, length),
  };
  if (file.size > MAX_FILE_BYTES) {
    throw new Refusal({cause: 'fileTooLarge'});
  }
  const open = (await isZip(file)) ? openZip : openJson;
  const {records, findPhoto} = await open(file);
  const {createdAt, data} = decodeRecords(records);

  // Photos are looked up by the validated names in the records; no path in the zip is ever written to.
  const onPhone = new Set(await files.list('photos'));
  const photos = new Map<string, ZipEntry>();
  const missingPhotos = new Set<string>();
  let photoBytes = 0;
  for (const name of photoNamesOf(data.items)) {
    const entry = findPhoto(name);
    if (entry?.size) {
      photos.set(name, entry);
      photoBytes += entry.size;
    } else if (!onPhone.has(name)) {
      missingPhotos.add(name);
    }
  }
  if (photoBytes > MAX_FILE_BYTES) {
    throw new Refusal({cause: 'fileTooLarge'});
  }
  return {createdAt, data, file, photos, missingPhotos};
}
