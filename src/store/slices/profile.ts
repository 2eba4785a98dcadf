import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {decimal, money} from '../../rules/money';
import type {Profile} from '../../rules/records';
import {
  itemBought,
  profileSaved,
  purchaseUndone,
  type Purchase,
} from '../events';
import {freshData} from '../userData';

function charge(
  {balance}: Profile,
  {item, chargedBalance}: Purchase,
  sign: 1 | -1,
) {
  if (balance && chargedBalance) {
    balance.amount = money(
      decimal(balance.amount).minus(decimal(item.price).times(sign)),
    );
  }
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState: freshData.profile,
  reducers: {
    balanceConfirmed(
      profile,
      {payload}: PayloadAction<NonNullable<Profile['balance']>>,
    ) {
      profile.balance = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(profileSaved, (_, {payload}) => payload.profile)
      .addCase(itemBought, (profile, {payload}) => charge(profile, payload, 1))
      .addCase(purchaseUndone, (profile, {payload}) =>
        charge(profile, payload, -1),
      ),
});

export const {balanceConfirmed} = profileSlice.actions;
