import type {StoreProduct} from '../../rules/products';
import type {Entitlement} from '../../rules/records';
import type {Services} from '../../services';
import {StoreUnavailable, type PurchaseOutcome} from '../../services/billing';
import {ownershipRead, productPurchased} from '../slices/entitlements';
import type {AppThunk, StoreTools} from '../types';

/** Offline, a store may answer from a cache that is stale or empty. */
async function requireNetwork({network}: Services) {
  if (await network.isOffline()) {
    throw new StoreUnavailable('The device is offline.');
  }
}

async function saveThenAcknowledge(
  granted: Entitlement[],
  {services, saveNow}: StoreTools,
) {
  if (granted.length === 0) {
    return;
  }
  try {
    await saveNow();
    await services.billing.acknowledge(granted.map(({productId}) => productId));
  } catch {
    // The user has paid and keeps their access. The next reading of ownership tries again.
  }
}

const readOwnership =
  (
    ask: () => Promise<Entitlement[] | undefined>,
  ): AppThunk<Promise<Entitlement[] | undefined>> =>
  async (dispatch, getState, tools) => {
    await requireNetwork(tools.services);
    const before = getState().entitlements;
    const owned = await ask();
    if (!owned) {
      return undefined;
    }
    await requireNetwork(tools.services);
    if (getState().entitlements !== before) {
      // Closing the payment sheet resumes the app, so an answer can predate the purchase just granted.
      return dispatch(
        readOwnership(() => tools.services.billing.getEntitlements()),
      );
    }
    dispatch(ownershipRead(owned));
    await saveThenAcknowledge(owned, tools);
    return owned;
  };

/** With no answer from the store, the cached entitlements stand. */
export const refreshEntitlements =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {services: {billing}}) => {
    await dispatch(readOwnership(() => billing.getEntitlements())).catch(
      () => {},
    );
  };

export const restorePurchases =
  (): AppThunk<
    Promise<'restored' | 'nothingToRestore' | 'cancelled' | 'unavailable'>
  > =>
  async (dispatch, _, {services: {billing}}) => {
    try {
      const owned = await dispatch(readOwnership(() => billing.restore()));
      if (!owned) {
        return 'cancelled';
      }
      return owned.length > 0 ? 'restored' : 'nothingToRestore';
    } catch {
      return 'unavailable';
    }
  };

export const loadProducts =
  (): AppThunk<Promise<StoreProduct[]>> =>
  async (_dispatch, _getState, {services}) => {
    await requireNetwork(services);
    return services.billing.getProducts();
  };

export const buyProduct =
  (
    productId: string,
  ): AppThunk<Promise<PurchaseOutcome['status'] | 'refused' | 'unavailable'>> =>
  async (dispatch, _, tools) => {
    try {
      await requireNetwork(tools.services);
      const outcome = await tools.services.billing.purchase(productId);
      if (outcome.status === 'purchased') {
        dispatch(productPurchased(outcome.entitlements));
        await saveThenAcknowledge(outcome.entitlements, tools);
      }
      return outcome.status;
    } catch (error) {
      return error instanceof StoreUnavailable ? 'unavailable' : 'refused';
    }
  };
