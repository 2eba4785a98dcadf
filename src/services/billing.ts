import type {StoreProduct} from '../rules/products';
import type {Entitlement} from '../rules/records';
import type {Subscribe} from './subscription';

export type PurchaseOutcome =
  | {status: 'purchased'; entitlements: Entitlement[]}
  /** `scheduled` is a change of plan that starts at the next renewal. */
  | {status: 'pending' | 'scheduled' | 'cancelled'};

export interface BillingService {
  /** Rejects with StoreUnavailable when the store is unreachable, too slow or sells nothing. */
  getProducts(): Promise<StoreProduct[]>;
  /** Rejects when the store refuses. It has no time limit, since the user is paying. */
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, and gives nothing if they back out. */
  restore(): Promise<Entitlement[] | undefined>;
  /** All that the store account owns. A failure rejects: it is never an empty list. */
  getEntitlements(): Promise<Entitlement[]>;
  /** Tells the store that these products were delivered. Call it once they are saved. */
  acknowledge(productIds: string[]): Promise<void>;
  manageSubscription(productId?: string): Promise<void>;
  /** Fires for a payment that no `purchase` call is waiting for: approved later, or renewed. */
  onLatePurchase: Subscribe;
}

export class StoreUnavailable extends Error {
  name = 'StoreUnavailable';
}

const STORE_TIME_LIMIT_MS = 10_000;

/** The store's answer, or StoreUnavailable if it fails or is too slow. */
export function withinTimeLimit<Answer>(question: Promise<Answer>) {
  return new Promise<Answer>((resolve, reject) => {
    const giveUp = (reason: unknown) =>
      reject(new StoreUnavailable(String(reason)));
    const timer = setTimeout(
      () => giveUp('No answer in time.'),
      STORE_TIME_LIMIT_MS,
    );
    question.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}
