import type {SharedFile, ShareService} from '../../src/services/share';
import {createCell} from './cell';
import type {Files} from './files';

export function createShare(files: Files) {
  const offered = createCell<(SharedFile & {bytes: Uint8Array}) | undefined>(
    undefined,
  );
  const service: ShareService = {
    open: async file => offered.set({...file, bytes: files.bytesAt(file.uri)}),
  };
  return {...service, offered};
}
