import type {Services} from '../../services';
import {emptyFolder} from '../folders';
import type {AppThunk} from '../types';
import {freshUserData} from '../userData';
import {replaceUserData} from './replaceUserData';

/** Clears what the records left outside the storage. The widget follows the state by itself. */
export async function clearDevice({files, photoLibrary, reminders}: Services) {
  await Promise.allSettled([
    emptyFolder(files, 'photos'),
    emptyFolder(files, 'exports'),
    photoLibrary.clearCopies(),
    reminders.cancelAll(),
  ]);
}

/** Keeps purchases. Rejects, with nothing deleted, when the storage cannot be written. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {services}) => {
    await dispatch(replaceUserData(freshUserData));
    await clearDevice(services);
  };
