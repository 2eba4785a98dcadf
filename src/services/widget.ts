import type {Month, Timestamp} from '../rules/calendar';
import type {Money} from '../rules/money';

export interface WidgetSnapshot {
  month: Month;
  blockedTotal: Money;
  blockedCount: number;
  updatedAt: Timestamp;
  /** Ready to draw, so that no money logic is written again in Swift or Kotlin. */
  amountText: string;
}

export interface WidgetService {
  write(snapshot: WidgetSnapshot): Promise<void>;
}
