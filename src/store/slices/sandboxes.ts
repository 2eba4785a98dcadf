import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SandboxSet} from '../../rules/records';
import {withItems} from '../../rules/sandbox/sets';
import {itemDeleted, itemDeletionUndone} from '../events';
import {upsert, without} from '../lists';
import {freshData} from '../userData';

export const sandboxesSlice = createSlice({
  name: 'sandboxes',
  initialState: freshData.sandboxes,
  reducers: {
    comparisonSaved: (sets, {payload}: PayloadAction<SandboxSet>) =>
      upsert(sets, payload),
    comparisonDeleted: (sets, {payload}: PayloadAction<string>) =>
      without(sets, payload),
    choiceChanged(
      sets,
      {payload}: PayloadAction<Pick<SandboxSet, 'id' | 'chosenId'>>,
    ) {
      const set = sets.find(({id}) => id === payload.id);
      if (set) {
        set.chosenId = set.itemIds.find(id => id === payload.chosenId);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(itemDeleted, (sets, {payload: item}) => {
        const holdsItem = ({itemIds}: SandboxSet) => itemIds.includes(item.id);
        const shrunk = (set: SandboxSet) =>
          withItems(
            set,
            set.itemIds.filter(id => id !== item.id),
          ) ?? [];
        return sets.some(holdsItem)
          ? sets.flatMap(set => (holdsItem(set) ? shrunk(set) : set))
          : sets;
      })
      .addCase(itemDeletionUndone, (sets, {payload}) =>
        payload.sandboxes.reduce<SandboxSet[]>(upsert, sets),
      ),
});

export const {comparisonSaved, comparisonDeleted, choiceChanged} =
  sandboxesSlice.actions;
