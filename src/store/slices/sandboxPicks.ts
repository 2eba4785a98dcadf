import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {dataReplaced} from '../events';
import {comparisonSaved} from './sandboxes';

interface Draft {
  /** An item since decided or deleted is passed over, not removed, so that Undo brings its pick back. */
  itemIds: string[];
  /** The saved comparison whose items are being changed. */
  replaces?: string;
}

/** What the Sandbox has open. It is not stored. */
interface SandboxPicks {
  draft?: Draft;
  shownId?: string;
}

const initialState: SandboxPicks = {};

export const sandboxPicksSlice = createSlice({
  name: 'sandboxPicks',
  initialState,
  reducers: {
    picksChanged(picks, {payload}: PayloadAction<Draft>) {
      picks.draft = payload;
    },
    pickingCancelled: ({shownId}) => ({shownId}),
    comparisonOpened: (_, {payload}: PayloadAction<string>) => ({
      shownId: payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(comparisonSaved, (_, {payload}) => ({shownId: payload.id}))
      .addCase(dataReplaced, () => initialState),
});

export const {picksChanged, pickingCancelled, comparisonOpened} =
  sandboxPicksSlice.actions;
