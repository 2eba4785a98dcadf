import {dataReplaced} from '../events';
import type {AppThunk, RootState} from '../types';
import {freshUserData, type UserData} from '../userData';
import {catchUp} from './time';

const USER_KINDS = Object.keys(freshUserData) as (keyof UserData)[];

export const userDataOf = (state: RootState) =>
  Object.fromEntries(
    USER_KINDS.map(kind => [kind, state[kind]]),
  ) as unknown as UserData;

/** Rejects, with the old data back in place, when the new data cannot be saved. */
export const replaceUserData =
  (data: UserData): AppThunk<Promise<void>> =>
  async (dispatch, getState, {saveNow}) => {
    const before = userDataOf(getState());
    dispatch(dataReplaced(data));
    try {
      await saveNow();
    } catch (error) {
      dispatch(dataReplaced(before));
      throw error;
    }
    dispatch(catchUp());
  };
