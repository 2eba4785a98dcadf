import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {adjusted} from '../../rules/money';
import type {BlockedItem, Goal} from '../../rules/records';
import {blockPutTowardsGoal, blocksUndone} from '../events';
import {upsert, without} from '../lists';
import {freshData} from '../userData';

function deposit(goals: Goal[], {goalDeposit}: BlockedItem, sign: 1 | -1) {
  const goal = goals.find(({id}) => id === goalDeposit?.goalId);
  if (goal && goalDeposit) {
    goal.saved = adjusted(goal.saved, goalDeposit.amount, sign);
  }
}

export const goalsSlice = createSlice({
  name: 'goals',
  initialState: freshData.goals,
  reducers: {
    goalSaved: (goals, {payload}: PayloadAction<Goal>) =>
      upsert(goals, payload),
    goalDeleted: (goals, {payload}: PayloadAction<string>) =>
      without(goals, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(blockPutTowardsGoal, (goals, {payload}) =>
        deposit(goals, payload, 1),
      )
      .addCase(blocksUndone, (goals, {payload}) =>
        payload.forEach(item => deposit(goals, item, -1)),
      ),
});

export const {goalSaved, goalDeleted} = goalsSlice.actions;
