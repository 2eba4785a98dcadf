import {useFormat} from '../../hooks/useFormat';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../rules/limits';
import {
  MAX_FILE_BYTES,
  MAX_ITEMS,
  MAX_RECORDS_BYTES,
} from '../../store/backup/refusal';

/** The limits of a backup, as the messages name them. */
export function useLimits() {
  const {number} = useFormat();
  return {
    gigabytes: number(MAX_FILE_BYTES / 1e9),
    megabytes: number(MAX_RECORDS_BYTES / 1e6),
    items: number(MAX_ITEMS),
    nameLength: number(MAX_NAME_LENGTH),
    noteLength: number(MAX_NOTE_LENGTH),
  };
}
