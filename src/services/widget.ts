import type {Month, Timestamp} from '../rules/calendar';
import type {Money} from '../rules/money';

/** Its texts are ready to draw, so that no money or plural logic is written again in Swift or Kotlin. */
export interface WidgetSnapshot {
  month: Month;
  blockedTotal: Money;
  blockedCount: number;
  updatedAt: Timestamp;
  titleText: string;
  amountText: string;
  countText: string;
  /** What a widget changes to by itself once `month` is over. */
  zeroAmountText: string;
  zeroCountText: string;
  addText: string;
}

export interface WidgetService {
  write(snapshot: WidgetSnapshot): Promise<void>;
}
