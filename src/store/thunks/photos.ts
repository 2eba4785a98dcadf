import {newId} from '../newId';
import type {AppThunk} from '../types';

/** Copies a picked photo into the app's own folder, and gives its file name. */
export const keepPhoto =
  (uri: string): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {services}) => {
    // Pickers mislabel formats, and image views go by the bytes, so one extension serves.
    const name = `${newId()}.jpg`;
    await services.files.copyIn(uri, 'photos', name);
    return name;
  };
