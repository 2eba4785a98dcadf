import type {FileService, Folder} from '../../src/services/files';
import {createCell} from './cell';

/** Where the files are kept, by "folder/name", and how one is named as a uri. */
export interface Disk {
  contents: Map<string, Uint8Array>;
  changed?(path: string): Promise<void>;
  uriOf?(path: string): string;
}

export function createFiles(disk: Disk = {contents: new Map()}) {
  const {contents} = disk;
  /** Changing it does what an iOS update does to the document directory. */
  const container = createCell('file:///container');
  const uriOf = (path: string) =>
    disk.uriOf?.(path) ?? `${container.get()}/${path}`;

  function bytesAt(uri: string) {
    const path = uri.split('/').slice(-2).join('/');
    const bytes = contents.get(path);
    if (!bytes || uri !== uriOf(path)) {
      throw new Error(`No such file: ${uri}`);
    }
    return bytes;
  }

  async function write(path: string, bytes: Uint8Array) {
    contents.set(path, bytes);
    await disk.changed?.(path);
  }

  const service: FileService = {
    uri: (folder, name) => uriOf(`${folder}/${name}`),
    list: async folder =>
      [...contents.keys()]
        .filter(path => path.startsWith(`${folder}/`))
        .map(path => path.slice(folder.length + 1)),
    size: async uri => bytesAt(uri).length,
    read: async (uri, offset, length) =>
      bytesAt(uri).slice(offset, offset + length),
    append(folder, name, bytes) {
      const before = contents.get(`${folder}/${name}`) ?? new Uint8Array();
      const length = before.length + bytes.length;
      // Room is doubled, so that appending stays linear as it is on a real disk.
      const fits = length <= before.buffer.byteLength;
      const after = new Uint8Array(
        fits ? before.buffer : new ArrayBuffer(length * 2),
        0,
        length,
      );
      after.set(fits ? [] : before);
      after.set(bytes, before.length);
      return write(`${folder}/${name}`, after);
    },
    async copyIn(uri, folder, name) {
      if (contents.has(`${folder}/${name}`)) {
        throw new Error(`${name} exists already.`);
      }
      await write(`${folder}/${name}`, Uint8Array.from(bytesAt(uri)));
    },
    async remove(folder, name) {
      if (!contents.delete(`${folder}/${name}`)) {
        throw new Error(`No such file: ${name}`);
      }
      await disk.changed?.(`${folder}/${name}`);
    },
  };

  /** Puts a file outside the app's folders, as a picker or the PDF renderer does, and gives its uri. */
  function place(
    folder: Exclude<string, Folder>,
    name: string,
    bytes: Uint8Array,
  ) {
    contents.set(`${folder}/${name}`, bytes);
    return uriOf(`${folder}/${name}`);
  }

  return {...service, contents, container, bytesAt, place};
}

export type Files = ReturnType<typeof createFiles>;
