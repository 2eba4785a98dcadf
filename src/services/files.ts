/** Photos live in the document directory; exports in the cache, where the share sheet can reach them. */
export type Folder = 'photos' | 'exports';

export interface FileService {
  /** Worked out on each use, because the iOS container moves between app versions. */
  uri(folder: Folder, name: string): string;
  list(folder: Folder): Promise<string[]>;
  /** `uri` is one from `uri()` or from a picker. Rejects when the file is missing. */
  size(uri: string): Promise<number>;
  read(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if need be. */
  append(folder: Folder, name: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when the name is taken. */
  copyIn(uri: string, folder: Folder, name: string): Promise<void>;
  /** Rejects when the file is missing. */
  remove(folder: Folder, name: string): Promise<void>;
}
