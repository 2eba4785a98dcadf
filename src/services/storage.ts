export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the rows or none of them. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
