import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isSubscription} from '../../rules/products';
import type {Entitlement} from '../../rules/records';
import {freshData} from '../userData';

/** A record that has `ended` stays, inactive, so that the paywall can tell a lapse from a newcomer. */
function update(
  records: Entitlement[],
  ended: Entitlement[],
  confirmed: Entitlement[],
) {
  for (const record of ended) {
    record.active = false;
  }
  for (const record of confirmed) {
    const index = records.findIndex(old => old.productId === record.productId);
    records[index < 0 ? records.length : index] = record;
  }
}

export const entitlementsSlice = createSlice({
  name: 'entitlements',
  initialState: freshData.entitlements,
  reducers: {
    /** The store's whole answer: whatever it leaves out has ended. */
    ownershipRead(records, {payload}: PayloadAction<Entitlement[]>) {
      update(records, records, payload);
    },
    productPurchased(records, {payload}: PayloadAction<Entitlement[]>) {
      const replaced = payload.some(isSubscription)
        ? records.filter(isSubscription)
        : [];
      update(records, replaced, payload);
    },
  },
});

export const {ownershipRead, productPurchased} = entitlementsSlice.actions;
