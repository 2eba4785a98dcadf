import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../documents';
import {pathOf, readyFolder} from './files';

const COPY_NAME = 'picked';

async function choose() {
  try {
    // Any type, because chat apps and drives often label a zip as something else.
    return (await pick({mode: 'import'}))[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

/** Among the exports, the copy is cleared at launch and by Delete all data. */
async function moveToExports(copy: string) {
  const target = `${await readyFolder('exports')}/${COPY_NAME}`;
  try {
    if (await exists(target)) {
      await unlink(target);
    }
    await moveFile(copy, target);
  } finally {
    // The picker makes a folder of its own for each copy.
    await unlink(copy.slice(0, copy.lastIndexOf('/')));
  }
  return encodeURI(`file://${target}`);
}

export function createDocumentPicker(): DocumentPicker {
  return {
    async pick() {
      const chosen = await choose();
      if (!chosen) {
        return undefined;
      }
      const [copy] = await keepLocalCopy({
        files: [{uri: chosen.uri, fileName: COPY_NAME}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(copy.copyError);
      }
      return {
        uri: await moveToExports(pathOf(copy.localUri)),
        name: chosen.name ?? '',
      };
    },
  };
}
