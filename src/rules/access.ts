import {PRODUCTS, type ProductKey} from './products';
import type {Entitlement, ScenarioType} from './records';

type Entitlements = readonly Entitlement[];

export const owns = (product: ProductKey, entitlements: Entitlements) =>
  entitlements.some(
    ({productId, active}) => active && productId === PRODUCTS[product].id,
  );

export const hasPro = (entitlements: Entitlements) =>
  entitlements.some(({kind, active}) => active && kind !== 'pack');

/** Any Pro opens every scenario, and a pack opens its own. Changing phones has no pack. */
export const canOpenScenario = (
  type: ScenarioType,
  entitlements: Entitlements,
) => hasPro(entitlements) || (type !== 'phone' && owns(type, entitlements));
