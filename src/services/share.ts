export interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface ShareService {
  /** Resolves when the sheet closes. Cancelling is not an error. */
  open(file: SharedFile): Promise<void>;
}
