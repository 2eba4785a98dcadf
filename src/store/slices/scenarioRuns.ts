import {createSlice} from '@reduxjs/toolkit';
import {freshData} from '../userData';

export const scenarioRunsSlice = createSlice({
  name: 'scenarioRuns',
  initialState: freshData.scenarioRuns,
  reducers: {},
});
