export interface SharedFile {
  /** From `FileService.uri`, in the exports folder. Android shares a bare path as text, and nothing outside the cache. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface ShareService {
  /** Resolves when the sheet closes. Cancelling is not an error. */
  open(file: SharedFile): Promise<void>;
}
