import * as z from 'zod';
import {check} from '../../rules/check';
import type {KeyValueStorage} from '../../services/storage';
import {FORMAT_VERSION} from './format';
import type {Page} from './pages';

export type LoadFault = 'unreadable' | 'damaged' | 'newer';

export class LoadFailure extends Error {
  readonly fault: LoadFault;
  readonly cause: unknown;

  constructor(fault: LoadFault, cause?: unknown) {
    super(`The stored data is ${fault}.`);
    this.cause = cause;
    this.fault = fault;
  }
}

export type Rows = Record<string, string | null>;

/** Counts the pages of every shelf, so that a missing row is not taken for an empty one. */
export const MANIFEST_KEY = 'manifest';

const pageCountsSchema = z.record(z.string(), z.int().min(0));

export const pageKey = (shelf: string, index: number) => `${shelf}/${index}`;

export const manifestRow = (pages: Record<string, number>) =>
  JSON.stringify({version: FORMAT_VERSION, pages});

export async function readRows(storage: KeyValueStorage): Promise<Rows> {
  try {
    return await storage.getMany(await storage.getAllKeys());
  } catch (error) {
    throw new LoadFailure('unreadable', error);
  }
}

function parseRow(rows: Rows, key: string) {
  const text = rows[key];
  if (!text) {
    throw new Error(`The row ${key} is missing.`);
  }
  return JSON.parse(text);
}

function parsePage(rows: Rows, key: string): Page {
  const page = parseRow(rows, key);
  if (!Array.isArray(page) || page.length === 0) {
    throw new Error(`The row ${key} holds no records.`);
  }
  return page;
}

/** The pages that the manifest names, by shelf. Their records are not yet validated. */
export function parsePages(rows: Rows): [string, Page[]][] {
  const {version, pages} = parseRow(rows, MANIFEST_KEY);
  if (version > FORMAT_VERSION) {
    throw new LoadFailure('newer');
  }
  const counts = check(pageCountsSchema, pages).data;
  if (version !== FORMAT_VERSION || !counts) {
    throw new Error('The manifest is invalid.');
  }
  return Object.entries(counts).map(([shelf, length]) => [
    shelf,
    Array.from({length}, (_, index) => parsePage(rows, pageKey(shelf, index))),
  ]);
}
