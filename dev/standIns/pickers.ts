import type {DocumentPicker} from '../../src/services/documents';
import type {PhotoLibrary} from '../../src/services/photoLibrary';
import {createCell} from './cell';
import type {Files} from './files';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

/** Asks a person for a file. Without one, a picker gives what its `next` holds, or is cancelled. */
export type ChooseFile = (accept: string) => Promise<ChosenFile | undefined>;

export function createPhotoLibrary(files: Files, choose?: ChooseFile) {
  const denied = createCell(false);
  const next = createCell<ChosenFile | undefined>(undefined);
  let picks = 0;
  const service: PhotoLibrary = {
    async pick() {
      if (denied.get()) {
        return {outcome: 'denied'};
      }
      const chosen = choose ? await choose('image/*') : next.get();
      if (!chosen) {
        return {outcome: 'cancelled'};
      }
      // As on a phone, each pick is a new copy under a name of its own.
      return chosen.bytes.length > 0
        ? {
            outcome: 'picked',
            uri: files.place('library', `${++picks}.jpg`, chosen.bytes),
          }
        : {outcome: 'failed'};
    },
    async clearCopies() {
      [...files.contents.keys()]
        .filter(path => path.startsWith('library/'))
        .forEach(path => files.contents.delete(path));
    },
  };
  return {...service, denied, next};
}

export function createDocumentPicker(files: Files, choose?: ChooseFile) {
  const next = createCell<ChosenFile | undefined>(undefined);
  const service: DocumentPicker = {
    async pick() {
      const chosen = choose ? await choose('') : next.get();
      return (
        chosen && {
          name: chosen.name,
          uri: files.place('documents', chosen.name, chosen.bytes),
        }
      );
    },
  };
  return {...service, next};
}
