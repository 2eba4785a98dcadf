import type * as en from '../en';
import {bonus} from './scenarios/bonus';
import {car} from './scenarios/car';
import {cart} from './scenarios/cart';
import {move} from './scenarios/move';
import {phone} from './scenarios/phone';

export const scenarios: typeof en.scenarios = {
  tagline: '做大决定之前，先算一算',
  pro: 'PRO',
  locked: '未解锁',
  saved: '已保存',
  noneSaved: '算过的方案都会留在这里，随时可以查看或修改。',
  runName: '方案名称',
  seeResult: '查看结果',
  zeroIfNone: '没有就填 0。',
  workedOut: '已保存，按 {{date}}的数据计算',
  deleted: '方案已删除。',
  gone: '这个方案已经不在了。',
  ofWork: '相当于工作 {{hours}}',
  years_one: '{{years}}\u00a0年',
  years_other: '{{years}}\u00a0年',
  yearsShort: '{{years}}\u00a0年',
  months_one: '{{count}}\u00a0个月',
  months_other: '{{count}}\u00a0个月',
  units: {
    years: '年',
    months: '个月',
    monthly: '/ 月',
    yearly: '/ 年',
    yearlyRate: '% / 年',
  },
  picker: {
    title: '我的心愿单',
    done: '完成 · 已选 {{ticked}}\u00a0件',
  },
  bonus,
  cart,
  phone,
  move,
  car,
};
