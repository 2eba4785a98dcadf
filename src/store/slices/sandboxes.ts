import {createSlice} from '@reduxjs/toolkit';
import {freshData} from '../userData';

export const sandboxesSlice = createSlice({
  name: 'sandboxes',
  initialState: freshData.sandboxes,
  reducers: {},
});
