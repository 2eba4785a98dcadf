import {createStore, del, entries, set} from 'idb-keyval';
import type {Disk} from '../standIns/files';

/** Photos outlive a reload, and every file has an address that an image can load. */
export async function openBrowserDisk(): Promise<Disk> {
  const store = createStore('afterwant-files', 'files');
  const contents = new Map(await entries<string, Uint8Array>(store));
  const addresses = new WeakMap<Uint8Array, string>();
  return {
    contents,
    async changed(path) {
      const bytes = contents.get(path);
      if (path.startsWith('photos/')) {
        await (bytes ? set(path, bytes.slice(), store) : del(path, store));
      }
    },
    uriOf(path) {
      const bytes = contents.get(path);
      if (bytes && !addresses.has(bytes)) {
        addresses.set(bytes, URL.createObjectURL(new Blob([bytes.slice()])));
      }
      return `${(bytes && addresses.get(bytes)) ?? 'data:,'}#/${path}`;
    },
  };
}
