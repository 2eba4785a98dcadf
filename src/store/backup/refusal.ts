/** Android's file library cannot read past 2 GiB. */
export const MAX_FILE_BYTES = 2_000_000_000;
export const MAX_RECORDS_BYTES = 50_000_000;
export const MAX_ITEMS = 50_000;

type FileCause =
  | 'notBackup'
  | 'newer'
  | 'cutOff'
  | 'damaged'
  | 'locked'
  | 'severalBackups'
  | 'brokenJson'
  | 'notUtf8'
  | 'fileTooLarge'
  | 'recordsTooLarge'
  | 'tooManyItems';

export type RefusalReason =
  | {cause: FileCause}
  /** `place` is a path in the JSON, such as items[3].price. */
  | {cause: 'invalidValue' | 'tooLong' | 'repeated'; place: string};

/** Why a backup cannot be made or restored, as opposed to a fault of the device. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Refused: ${JSON.stringify(reason)}`);
    this.reason = reason;
  }
}
