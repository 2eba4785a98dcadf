import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../../rules/records';
import {freshData} from '../userData';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: freshData.settings,
  reducers: {
    settingsChanged: (
      settings,
      {payload}: PayloadAction<Partial<Settings>>,
    ) => ({...settings, ...payload}),
  },
});

export const {settingsChanged} = settingsSlice.actions;
