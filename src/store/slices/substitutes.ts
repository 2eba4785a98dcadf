import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {reseedSubstitutes} from '../../rules/profile';
import type {Substitute} from '../../rules/records';
import {profileSaved} from '../events';
import {upsert, without} from '../lists';
import {freshData} from '../userData';

export const substitutesSlice = createSlice({
  name: 'substitutes',
  initialState: freshData.substitutes,
  reducers: {
    substituteSaved: (substitutes, {payload}: PayloadAction<Substitute>) =>
      upsert(substitutes, payload),
    substituteDeleted: (substitutes, {payload}: PayloadAction<string>) =>
      without(substitutes, payload),
  },
  extraReducers: builder =>
    builder.addCase(profileSaved, (substitutes, {payload}) =>
      reseedSubstitutes(
        substitutes,
        payload.previousCurrency,
        payload.profile.currency,
      ),
    ),
});

export const {substituteSaved, substituteDeleted} = substitutesSlice.actions;
