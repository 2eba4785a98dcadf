import {createAction} from '@reduxjs/toolkit';
import type {AppThunk, RootState} from '../types';
import {freshUserData, type UserData} from '../userData';
import {catchUp} from './time';

const USER_KINDS = Object.keys(freshUserData) as (keyof UserData)[];

export const userDataOf = (state: RootState) =>
  Object.fromEntries(
    USER_KINDS.map(kind => [kind, state[kind]]),
  ) as unknown as UserData;

/** The store answers this with the promise of the write. */
export const replacementRequested = createAction<UserData>(
  'app/replacementRequested',
);

/** The state changes only once the new data is stored, so a rejection has changed nothing. */
export const replaceUserData =
  (data: UserData): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(replacementRequested(data));
    dispatch(catchUp());
  };
