export interface TextReader {
  /** The picture's lines in reading order, recognised on the device. Heights are comparable within one picture. */
  read(uri: string): Promise<{text: string; height?: number}[]>;
}
