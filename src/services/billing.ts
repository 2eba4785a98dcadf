import type {Entitlement} from '../rules/records';

export interface BillingService {
  getEntitlements(): Promise<Entitlement[]>;
}
