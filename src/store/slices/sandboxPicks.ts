import {createSlice} from '@reduxjs/toolkit';

export const sandboxPicksSlice = createSlice({
  name: 'sandboxPicks',
  initialState: {},
  reducers: {},
});
