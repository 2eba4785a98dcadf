import {localDateOf} from '../../rules/calendar';
import {encodeRecords, RECORDS_ENTRY} from '../backup/records';
import {writeZip, type OnProgress} from '../backup/zipWriter';
import {photoNamesOf} from '../folders';
import type {AppThunk} from '../types';
import {userDataOf} from './replaceUserData';

/** Offers the backup in the share sheet. Rejects with a Refusal if the file could not be restored. */
export const backUp =
  (
    {withPhotos}: {withPhotos: boolean},
    onProgress: OnProgress,
  ): AppThunk<Promise<void>> =>
  async (_, getState, {services: {clock, files, share}}) => {
    const at = clock.now();
    const data = userDataOf(getState());
    const onPhone = withPhotos ? await files.list('photos') : [];
    const inUse = photoNamesOf(data.items);
    const contents = {
      json: {name: RECORDS_ENTRY, bytes: encodeRecords(data, at)},
      photos: onPhone.filter(name => inUse.has(name)),
      at,
    };
    const name = `Afterwant-backup-${localDateOf(at)}.zip`;
    await share.open(await writeZip(files, name, contents, onProgress));
  };
