import type {TextReader} from '../../src/services/textReader';
import type {Files} from './files';

/** For tests without a browser: the "picture" is a text file that holds its lines. */
export function createPlainTextReader(files: Files): TextReader {
  return {
    read: async uri =>
      new TextDecoder()
        .decode(files.bytesAt(uri))
        .split('\n')
        .map(text => ({text})),
  };
}
