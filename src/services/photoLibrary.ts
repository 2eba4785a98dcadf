export type PhotoPick =
  | {outcome: 'picked'; uri: string}
  | {outcome: 'cancelled' | 'denied' | 'failed'};

export interface PhotoLibrary {
  pick(): Promise<PhotoPick>;
  /** Removes the temporary copies that picking leaves behind. */
  clearCopies(): Promise<void>;
}
