import {strFromU8, strToU8} from 'fflate';
import * as z from 'zod';
import type {Timestamp} from '../../rules/calendar';
import {check} from '../../rules/check';
import {timestampSchema} from '../../rules/records/values';
import {groupByMonth} from '../itemsByMonth';
import {FORMAT_VERSION, userRecords} from '../persist/format';
import type {UserData} from '../userData';
import {findRepeated, withoutLooseEnds} from './references';
import {MAX_ITEMS, MAX_RECORDS_BYTES, Refusal} from './refusal';

export const RECORDS_ENTRY = 'afterwant.json';
export const PHOTOS_ENTRY = 'photos/';

const APP = 'afterwant';
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

const envelopeSchema = z.object({
  app: z.literal(APP),
  version: z.unknown().optional(),
  items: z.unknown().optional(),
});
const backupSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  // No zip is older, and a file whose times were turned into seconds would pass for one from 1970.
  createdAt: timestampSchema.min(Date.UTC(1979, 11, 31)),
  ...userRecords,
});

export function encodeRecords(data: UserData, createdAt: Timestamp) {
  const items = Object.values(data.items).flat();
  if (items.length > MAX_ITEMS) {
    throw new Refusal({cause: 'tooManyItems'});
  }
  const bytes = strToU8(
    JSON.stringify({
      app: APP,
      version: FORMAT_VERSION,
      createdAt,
      ...data,
      items,
    }),
  );
  if (bytes.length > MAX_RECORDS_BYTES) {
    throw new Refusal({cause: 'recordsTooLarge'});
  }
  return bytes;
}

const startsWith = (bytes: Uint8Array, start: Uint8Array | number[]) =>
  start.every((byte, index) => byte === bytes[index]);

/** Undefined for any other encoding, which would otherwise garble names without a word. */
function readUtf8(file: Uint8Array) {
  const bytes = file.subarray(
    startsWith(file, BYTE_ORDER_MARK) ? BYTE_ORDER_MARK.length : 0,
  );
  try {
    const text = strFromU8(bytes);
    return startsWith(bytes, strToU8(text)) ? text : undefined;
  } catch {
    return undefined;
  }
}

const beginsLikeBackup = (file: Uint8Array) =>
  strFromU8(file.subarray(0, 200).filter(Boolean), true).includes(`"${APP}"`);

function parseJson(file: Uint8Array): unknown {
  const text = readUtf8(file);
  try {
    return JSON.parse(text ?? '');
  } catch {
    if (!beginsLikeBackup(file)) {
      throw new Refusal({cause: 'notBackup'});
    }
    throw new Refusal({cause: text === undefined ? 'notUtf8' : 'brokenJson'});
  }
}

/** Keeps only the fields that the schemas know, so a file can bring in no purchases. */
export function decodeRecords(file: Uint8Array) {
  const json = parseJson(file);
  const envelope = check(envelopeSchema, json).data;
  if (!envelope) {
    throw new Refusal({cause: 'notBackup'});
  }
  if (Number(envelope.version) > FORMAT_VERSION) {
    throw new Refusal({cause: 'newer'});
  }
  if (Array.isArray(envelope.items) && envelope.items.length > MAX_ITEMS) {
    throw new Refusal({cause: 'tooManyItems'});
  }
  const checked = check(backupSchema, json);
  if (!checked.success) {
    const issue = checked.error.issues[0]!;
    const isLongText = issue.code === 'too_big' && issue.origin === 'string';
    throw new Refusal({
      cause: isLongText ? 'tooLong' : 'invalidValue',
      place: z.core.toDotPath(issue.path),
    });
  }
  const {version, createdAt, ...records} = checked.data;
  const place = findRepeated(records);
  if (place) {
    throw new Refusal({cause: 'repeated', place});
  }
  const {items, ...others} = withoutLooseEnds(records);
  const data: UserData = {...others, items: groupByMonth(items)};
  return {createdAt, data};
}
