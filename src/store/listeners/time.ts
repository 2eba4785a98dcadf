import {appOpened} from '../events';
import {catchUp} from '../thunks/time';
import type {AppThunk, Listener} from '../types';

export const openApp =
  (): AppThunk =>
  (dispatch, _, {services}) => {
    dispatch(catchUp());
    dispatch(appOpened(services.locale.region()));
  };

export const followTime: Listener = ({services, dispatch}) => [
  services.clock.onTick(() => dispatch(catchUp())),
  services.lifecycle.onResume(() => dispatch(openApp())),
];
