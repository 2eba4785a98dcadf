import {localDateOf} from '../../rules/calendar';
import type {Money} from '../../rules/money';
import {reviseProfile, type ProfileDraft} from '../../rules/profile';
import {profileSaved} from '../events';
import {balanceConfirmed} from '../slices/profile';
import type {AppThunk} from '../types';
import {catchUp} from './time';

export const saveProfile =
  (draft: ProfileDraft): AppThunk =>
  (dispatch, getState) => {
    const today = localDateOf(dispatch(catchUp()));
    const before = getState().profile;
    dispatch(
      profileSaved({
        profile: reviseProfile(before, draft, today),
        previousCurrency: before.currency,
      }),
    );
  };

export const confirmBalance =
  (amount: Money): AppThunk =>
  dispatch => {
    dispatch(balanceConfirmed({amount, on: localDateOf(dispatch(catchUp()))}));
  };
