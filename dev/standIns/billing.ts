import type {ProductKey} from '../../src/rules/products';
import type {BillingService} from '../../src/services/billing';
import type {Clock} from '../../src/services/clock';
import {createCell, type Cell, type Remember} from './cell';

export const STORE_MODES = [
  'succeed',
  'delay',
  'fail',
  'cancel',
  'pending',
] as const;

export function createBilling(
  remember: Remember,
  _clock: Clock,
  _offline: Cell<boolean>,
) {
  const mode = createCell<(typeof STORE_MODES)[number]>('succeed');
  const owned = remember<ProductKey[]>('owned', []);
  const service: BillingService = {getEntitlements: async () => []};
  return {...service, mode, owned};
}
