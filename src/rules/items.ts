import {
  atHour,
  localDateOf,
  monthOf,
  type LocalDate,
  type Month,
  type Timestamp,
} from './calendar';
import {applyCoolingRule, IMPULSIVE_DESIRE} from './cooling';
import type {Money} from './money';
import {wageOf} from './profile';
import {
  isOpen,
  type BlockedItem,
  type BoughtItem,
  type Item,
  type ItemDraft,
  type OpenItem,
  type Profile,
} from './records';

export const DEFAULT_REGRET_DAYS = 14;
const REGRET_HOUR = 10;

export function createItem(
  draft: ItemDraft,
  id: string,
  threshold: Money,
  now: Timestamp,
): OpenItem {
  return applyCoolingRule(
    {
      ...draft,
      id,
      status: 'considering',
      createdAt: now,
      createdOn: localDateOf(now),
      createdHour: new Date(now).getHours(),
    },
    threshold,
    now,
  );
}

export function editItem(
  item: Item,
  draft: ItemDraft,
  threshold: Money,
  now: Timestamp,
): Item {
  const {name, categoryId, note, photoPath, price, desire, source} = draft;
  const description = {name, categoryId, note, photoPath};
  if (!isOpen(item)) {
    // Price, desire and source are what the month's report rests on.
    return {...item, ...description};
  }
  const edited = {...item, ...description, price, desire, source};
  const becameImpulsive = desire > item.desire && desire >= IMPULSIVE_DESIRE;
  return price !== item.price || becameImpulsive
    ? applyCoolingRule(edited, threshold, now)
    : edited;
}

function decisionFacts(profile: Profile, now: Timestamp) {
  return {
    decidedAt: now,
    decidedOn: localDateOf(now),
    threshold: profile.largeThreshold,
    wage: wageOf(profile),
  };
}

export function blockItem(
  item: OpenItem,
  profile: Profile,
  now: Timestamp,
): BlockedItem {
  return {...item, ...decisionFacts(profile, now), status: 'blocked'};
}

export function buyItem(
  item: OpenItem,
  regretOn: LocalDate,
  profile: Profile,
  now: Timestamp,
): BoughtItem {
  return {
    ...item,
    ...decisionFacts(profile, now),
    status: 'bought',
    regretDueAt: atHour(regretOn, REGRET_HOUR).getTime(),
  };
}

export function canUndoBlock(item: BlockedItem, today: LocalDate): boolean {
  return item.decidedOn === today;
}

export function reopenItem(item: BlockedItem): OpenItem {
  const {decidedAt, decidedOn, threshold, wage, goalDeposit, ...wish} = item;
  return {...wish, status: 'considering'};
}

export function isRegretDue(item: BoughtItem, today: LocalDate): boolean {
  return (
    item.regret === undefined && item.regretDueAt < atHour(today, 24).getTime()
  );
}

/** An item is filed under the month of its decision, or of its creation until then. */
export function filingMonth(item: Item): Month {
  return monthOf(isOpen(item) ? item.createdOn : item.decidedOn);
}
