import {bonus} from './scenarios/bonus';
import {car} from './scenarios/car';
import {cart} from './scenarios/cart';
import {move} from './scenarios/move';
import {phone} from './scenarios/phone';

export const scenarios = {
  tagline: 'Try a big decision before you make it',
  pro: 'PRO',
  locked: 'Locked',
  saved: 'Saved',
  noneSaved: 'Each scenario you work out is kept here, to reopen or change.',
  runName: 'Save as',
  seeResult: 'See result',
  zeroIfNone: 'Enter 0 if there is none.',
  workedOut: 'Saved with your figures of {{date}}',
  deleted: 'Scenario deleted.',
  gone: 'This scenario is no longer saved.',
  ofWork: '{{hours}} of work',
  years_one: '{{years}}\u00a0year',
  years_other: '{{years}}\u00a0years',
  yearsShort: '{{years}}\u00a0y',
  months_one: '{{count}}\u00a0month',
  months_other: '{{count}}\u00a0months',
  units: {
    years: 'years',
    months: 'months',
    monthly: 'a month',
    yearly: 'a year',
    yearlyRate: '% a year',
  },
  picker: {
    title: 'Your wish list',
    done: 'Done · {{ticked}} ticked',
  },
  bonus,
  cart,
  phone,
  move,
  car,
};
