import type {TextLine} from '../rules/photo/lines';

export interface TextReader {
  /** The picture's lines in reading order, recognised on the device. Heights are comparable within one picture. */
  read(uri: string): Promise<TextLine[]>;
}
