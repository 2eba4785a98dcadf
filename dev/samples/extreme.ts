import type {Language} from '../../src/i18n';
import type {Timestamp} from '../../src/rules/calendar';
import {MAX_PRICE} from '../../src/rules/limits';
import {money} from '../../src/rules/money';
import {mapItems} from '../../src/store/itemsByMonth';
import type {UserData} from '../../src/store/userData';
import {demoSample} from './demo';

const PADDING = {
  en: ', the limited anniversary edition with every accessory and a gift box',
  zh: '十周年限量纪念版全套配件豪华礼盒装官方旗舰店正品包邮',
};

/** The demo with long names and the largest price, for checking layouts. */
export function extremeSample(now: Timestamp, language: Language): UserData {
  const demo = demoSample(now, language);
  const lengthened = <Named extends {name: string}>(record: Named) => ({
    ...record,
    name: record.name + PADDING[language],
  });
  return {
    ...demo,
    items: mapItems(demo.items, item => ({
      ...lengthened(item),
      price: MAX_PRICE,
    })),
    categories: demo.categories.map(lengthened),
    expenses: demo.expenses.map(expense => ({
      ...expense,
      categoryName: expense.categoryName + PADDING[language],
    })),
    goals: demo.goals.map(lengthened),
    substitutes: [
      ...demo.substitutes,
      lengthened({
        id: 'stickers',
        name: {en: 'Stickers', zh: '贴纸'}[language],
        unitPrice: money(0.5),
      }),
    ],
    scenarioRuns: demo.scenarioRuns.map(run => ({
      ...run,
      name: run.name + PADDING[language],
    })),
  };
}
