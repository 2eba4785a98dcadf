import type {TextReader} from '../../src/services/textReader';

export function createBrowserTextReader(): TextReader {
  return {read: async () => []};
}
