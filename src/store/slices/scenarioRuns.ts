import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ScenarioRun} from '../../rules/records';
import {upsert, without} from '../lists';
import {freshData} from '../userData';

export const scenarioRunsSlice = createSlice({
  name: 'scenarioRuns',
  initialState: freshData.scenarioRuns,
  reducers: {
    runSaved: (runs, {payload}: PayloadAction<ScenarioRun>) =>
      upsert(runs, payload),
    runDeleted: (runs, {payload}: PayloadAction<string>) =>
      without(runs, payload),
  },
});

export const {runSaved, runDeleted} = scenarioRunsSlice.actions;
