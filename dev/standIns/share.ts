import type {SharedFile, ShareService} from '../../src/services/share';
import {createCell} from './cell';
import type {Files} from './files';

export type OfferedFile = SharedFile & {bytes: Uint8Array};

export function createShare(files: Files) {
  const offered = createCell<OfferedFile | undefined>(undefined);
  const failing = createCell(false);
  const service: ShareService = {
    async open(file) {
      if (file.uri !== files.uri('exports', file.name)) {
        throw new Error(`Not the export named ${file.name}: ${file.uri}`);
      }
      if (failing.get()) {
        throw new Error('The share sheet could not be opened.');
      }
      offered.set({...file, bytes: files.bytesAt(file.uri)});
    },
  };
  return {...service, offered, failing};
}
