import type {TextReader} from '../../src/services/textReader';

/** The recogniser is several megabytes, so it loads with the first picture. */
export function createBrowserTextReader(): TextReader {
  return {read: async uri => (await import('./recognise')).recognise(uri)};
}
