import type {Language} from '../../src/i18n';
import {
  HOUR,
  localDateOf,
  monthOf,
  plusDays,
  shiftMonth,
  type Timestamp,
} from '../../src/rules/calendar';
import {
  blockItem,
  buyItem,
  createItem,
  DEFAULT_REGRET_DAYS,
} from '../../src/rules/items';
import {money} from '../../src/rules/money';
import type {Category, Expense, Item, Profile} from '../../src/rules/records';
import {groupByMonth} from '../../src/store/itemsByMonth';
import {freshUserData, type UserData} from '../../src/store/userData';
import {sampleScenarioRuns} from './scenarioRuns';
import {SAMPLE_WISHES, type SampleWish} from './wishes';

export const onboardedData: UserData = {
  ...freshUserData,
  settings: {...freshUserData.settings, onboarded: true},
};

const NOTES: Record<string, Record<Language, string>> = {
  headphones: {en: 'For the commute', zh: '通勤路上用'},
  shoes: {
    en: 'Everyone in the running group has them.',
    zh: '跑团里人手一双。',
  },
};

// prettier-ignore
const CATEGORIES = [
  {id: 'gadgets', en: 'Gadgets', zh: '数码', limit: 1500, spent: 400, icon: 'headset', tint: 'indigo'},
  {id: 'clothes', en: 'Clothes', zh: '服饰', limit: 800, spent: 250, icon: 'shirt', tint: 'pink'},
  {id: 'eating', en: 'Eating out', zh: '外出就餐', limit: 1200, spent: 1360, icon: 'restaurant', tint: 'red'},
  {id: 'home', en: 'Home', zh: '家居', limit: 900, spent: 120, icon: 'home', tint: 'amber'},
  {id: 'hobbies', en: 'Hobbies', zh: '爱好', limit: 1050, spent: 998, icon: 'book', tint: 'blue'},
] as const;

export function sampleItem(
  [
    id,
    en,
    zh,
    price,
    categoryId,
    desire,
    source,
    hoursAgo,
    outcome,
  ]: SampleWish,
  profile: Profile,
  now: Timestamp,
  language: Language,
): Item {
  const draft = {
    name: {en, zh}[language],
    price: money(price),
    categoryId,
    desire,
    source,
    note: NOTES[id]?.[language],
  };
  const item = createItem(
    draft,
    id,
    profile.largeThreshold,
    now - hoursAgo * HOUR,
  );
  const decidedAt = Math.min(
    now,
    (item.coolingUntil ?? item.createdAt) + 2 * HOUR,
  );
  if (outcome === 'open') {
    return decidedAt < now ? {...item, status: 'considering'} : item;
  }
  if (outcome === 'blocked') {
    return blockItem(item, profile, decidedAt);
  }
  const bought = buyItem(
    item,
    plusDays(localDateOf(decidedAt), DEFAULT_REGRET_DAYS),
    profile,
    decidedAt,
  );
  return outcome === 'bought' ? bought : {...bought, regret: outcome};
}

export function sampleExpenses(
  months: number,
  now: Timestamp,
  language: Language,
): Expense[] {
  return Array.from({length: months}, (_, index) => months - 1 - index).flatMap(
    ago =>
      CATEGORIES.map(({id, limit, spent, ...names}) => ({
        categoryId: id,
        month: shiftMonth(monthOf(localDateOf(now)), -ago),
        amount: money(spent + (ago % 3) * 310),
        categoryName: names[language],
        monthlyLimit: money(limit),
      })),
  );
}

/** Three believable months that end now. */
export function demoSample(now: Timestamp, language: Language): UserData {
  const named = (en: string, zh: string) => ({en, zh})[language];
  const profile: Profile = {
    ...freshUserData.profile,
    income: money(12000),
    hoursPerMonth: 160,
    balance: {amount: money(4200), on: localDateOf(now)},
    fixedMonthlyOut: money(6000),
    payday: 15,
  };
  const data: UserData = {
    ...onboardedData,
    profile,
    items: groupByMonth(
      SAMPLE_WISHES.map(wish => sampleItem(wish, profile, now, language)),
    ),
    categories: CATEGORIES.map(
      ({id, limit, icon, tint, ...names}): Category => ({
        id,
        name: names[language],
        monthlyLimit: money(limit),
        icon,
        tint,
      }),
    ),
    expenses: sampleExpenses(3, now, language),
    goals: [
      {
        id: 'travel',
        name: named('Travel fund', '旅行基金'),
        target: money(18000),
        saved: money(6000),
        monthlyContribution: money(1500),
      },
      {
        id: 'computer',
        name: named('New computer', '新电脑'),
        target: money(9800),
        saved: money(5200),
        monthlyContribution: money(800),
      },
    ],
    sandboxes: [
      {
        id: 'treats',
        itemIds: ['headphones', 'camera', 'shoes'],
        chosenId: 'shoes',
        createdAt: now - HOUR,
      },
    ],
  };
  return {...data, scenarioRuns: sampleScenarioRuns(data, now, language)};
}
