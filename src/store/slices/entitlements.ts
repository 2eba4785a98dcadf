import {createSlice} from '@reduxjs/toolkit';
import {freshData} from '../userData';

export const entitlementsSlice = createSlice({
  name: 'entitlements',
  initialState: freshData.entitlements,
  reducers: {},
});
