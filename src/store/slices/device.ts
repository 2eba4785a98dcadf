import {createSlice} from '@reduxjs/toolkit';
import {freshData} from '../userData';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: freshData.device,
  reducers: {
    notificationsRequested(device) {
      device.askedForNotifications = true;
    },
  },
});

export const {notificationsRequested} = deviceSlice.actions;
