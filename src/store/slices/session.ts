import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {localDateOf, type LocalDate} from '../../rules/calendar';
import type {Region} from '../../services/locale';
import {appOpened, timePassed} from '../events';

/** What holds for this run of the app only. */
interface Session {
  today: LocalDate;
  region: Region;
  notificationsDenied: boolean;
  saveFailed: boolean;
}

// The day and the region are read from the device before the first screen.
const initialState: Session = {
  today: localDateOf(0),
  region: {
    languageTags: [],
    country: 'US',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: false,
  },
  notificationsDenied: false,
  saveFailed: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    notificationPermissionRead(
      session,
      {payload}: PayloadAction<{denied: boolean}>,
    ) {
      session.notificationsDenied = payload.denied;
    },
    saveEnded(session, {payload}: PayloadAction<{failed: boolean}>) {
      session.saveFailed = payload.failed;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timePassed, (session, {payload}) => {
        session.today = payload.today;
      })
      .addCase(appOpened, (session, {payload}) => {
        // A new object would redraw every figure on each resume.
        if (JSON.stringify(session.region) !== JSON.stringify(payload)) {
          session.region = payload;
        }
      }),
});

export const {notificationPermissionRead, saveEnded} = sessionSlice.actions;
