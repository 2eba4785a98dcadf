export const profile = {
  title: 'Profile',
  saved: 'Profile saved.',
  welcome: {
    skip: 'Skip',
    continue: 'Continue',
    step: 'Step {{step}} of {{steps}}',
    cost: {
      title: 'See what it really costs',
      text: 'In hours of work, your budgets and your goals.',
    },
    wait: {
      title: 'Let it cool off',
      text: 'Big or tempting things wait a day or two.',
    },
    keep: {
      title: 'Decide with a clear head',
      text: 'Buy it, or give it up and see what you kept.',
    },
    private: 'No account. Everything stays on this device.',
    restore: 'Restore a backup',
    numbers: 'Your numbers',
    intro:
      'Rough figures are fine. Anything left blank can be added later in Settings.',
  },
  worth: {
    title: 'An hour of your work',
    unknown: 'Enter your pay and hours to see it.',
    month: '{{amount}} a month for {{hours}} h',
    needsHours: 'Add your hours to see the month.',
  },
  groups: {
    work: {title: 'Work', note: 'turns prices into hours'},
    cash: {title: 'Cash flow', note: 'draws the next 30 days'},
    assumptions: 'Assumptions',
  },
  modes: {label: 'How you are paid', monthly: 'Monthly', hourly: 'Hourly'},
  fields: {
    currency: 'Currency',
    monthly: 'Monthly income',
    hourly: 'Hourly income',
    hoursPerMonth: 'Hours per month',
    balance: 'Current balance',
    fixedMonthlyOut: 'Monthly fixed outflows',
    payday: 'Payday',
    everydaySpending: 'Everyday spending per month',
    annualReturn: 'Expected annual return',
    largeThreshold: 'Large-purchase threshold',
  },
  hints: {
    income: 'What you take home, after tax.',
    hoursPerMonth: 'Full time is about 160 to 175.',
    balance: 'The money you can spend today.',
    balanceDate: 'Entered on {{date}}.',
    fixedMonthlyOut: 'Rent, loans and bills. Enter 0 if you have none.',
    payday:
      'The day of the month, from 1 to {{last}}. If you are paid later, use {{last}}.',
    everydaySpending: 'Food, transport and the like.',
    annualReturn: 'What the money might earn if you invested it.',
    largeThreshold:
      'Items from this price up cool off for 24 h, and from three times this price for 48 h.',
  },
  curveNeeds: 'The 30-day curve also needs: <b>{{fields}}</b>.',
  listSeparator: ', ',
  currencyChange: {
    title: 'Change the currency to {{currency}}?',
    message:
      'Your amounts are relabelled, not converted: 100 {{from}} becomes 100 {{to}}. Only defaults that you never changed get new values.',
    confirm: 'Change currency',
  },
  balance: {
    title: 'Update balance',
    estimated:
      'Estimated from the <b>{{amount}}</b> on record for {{date}}, with your income and outflows since. Check it against your account.',
    entered: 'On record: <b>{{amount}}</b> for {{date}}.',
  },
  currencies: {
    CNY: 'Chinese yuan',
    USD: 'US dollar',
    EUR: 'Euro',
    GBP: 'Pound sterling',
    JPY: 'Japanese yen',
    KRW: 'South Korean won',
    HKD: 'Hong Kong dollar',
    TWD: 'New Taiwan dollar',
    SGD: 'Singapore dollar',
    AUD: 'Australian dollar',
    CAD: 'Canadian dollar',
    NZD: 'New Zealand dollar',
    CHF: 'Swiss franc',
    INR: 'Indian rupee',
  },
};
