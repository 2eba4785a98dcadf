import {appOpened} from '../events';
import {refreshEntitlements} from '../thunks/billing';
import type {Listener} from '../types';
import {oneAtATime} from './oneAtATime';

/** Neither store announces an expiry or a refund, so ownership is read on each launch and resume. */
export const followBilling: Listener = ({listen, dispatch, services}) => {
  const refresh = oneAtATime(() => dispatch(refreshEntitlements()));
  listen({actionCreator: appOpened, effect: refresh});
  return [services.billing.onLatePurchase(refresh)];
};
