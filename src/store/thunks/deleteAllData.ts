import {dataReplaced} from '../events';
import {emptyFolder} from '../folders';
import type {AppThunk} from '../types';
import {freshUserData} from '../userData';

/** Keeps purchases. Rejects, with nothing deleted, when the storage cannot be written. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {services, saveNow}) => {
    dispatch(dataReplaced(freshUserData));
    await saveNow();
    await Promise.allSettled([
      emptyFolder(services.files, 'photos'),
      emptyFolder(services.files, 'exports'),
      services.photoLibrary.clearCopies(),
      services.reminders.cancelAll(),
    ]);
  };
