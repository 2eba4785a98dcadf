export const cost = {
  price: 'Price',
  addToSandbox: 'Add to sandbox',
  blockedOn: 'You gave this up on {{date}}.',
  boughtOn: 'You bought this on {{date}}.',
  verdict: {
    buyingToday: 'Buying today',
    buyingOn: 'Buying on {{date}}',
    inInstalments: 'Paying in instalments',
    belowZero:
      '{{buying}} puts you below zero for <b>{{days}}</b> of the next 30.',
    belowZeroUntil:
      '{{buying}} puts you below zero for <b>{{days}}</b>. Wait until <b>{{date}}</b> and you stay above it.',
    belowZeroAlways:
      '{{buying}} puts you <b>below zero</b>, and so would any day in the next year.',
    anyway:
      'Your balance goes below zero even without this. With it, you are there for <b>{{days}}</b>.',
    anywayUntil:
      'Your balance goes below zero even without this. With it, you are there for <b>{{days}}</b>. It first fits on <b>{{date}}</b>.',
    anywayAlways:
      'Your balance goes <b>below zero</b> even without this, and it fits on no day in the next year.',
    belowZeroLater:
      '{{buying}} puts you <b>below zero</b> within the 30 days after it.',
    overBudget:
      'This leaves “{{name}}” <b>{{amount}} over budget</b> this month.',
    tight: 'It fits, but only just: your balance dips to <b>{{amount}}</b>.',
    goalDelay: 'This pushes “{{name}}” back by <b>{{days}}</b>.',
    work: 'You would work <b>{{hours}}</b> to pay for this.',
    fits: 'This <b>fits comfortably</b>. You keep at least {{amount}} over the next 30 days.',
    needsBalance: 'Update your balance below to see whether this fits.',
    needsProfile:
      'With your income and balance, Afterwant can tell you whether this fits.',
  },
  hours: {
    title: 'Hours of work',
    share: '{{percent}} of your working month',
    months: '{{months}} working months',
    prompt: 'Add your income to see this as hours of work.',
    working: 'Price × hours worked ÷ pay for those hours',
    input: 'Edit income',
  },
  substitutes: {
    title: 'The same money buys',
    prompt: 'Add an everyday thing to measure prices against.',
    working: 'Price ÷ unit price, rounded down',
    input: 'Edit substitutes',
  },
  savings: {
    title: 'If you invested it',
    rate: 'at {{rate}} a year',
    years_one: '{{count}}\u00a0year',
    years_other: '{{count}}\u00a0years',
    working: 'Compounded over {{months}}\u00a0months',
    input: 'Edit expected return',
  },
  squeeze: {
    title: 'Budget squeeze',
    over: '{{amount}} over',
    left: '{{amount}} left',
    spent: '{{amount}} spent',
    limit: 'limit {{amount}}',
    already: 'It was {{amount}} over already.',
    others: 'If it came from another budget',
    prompt:
      'Give a category a monthly limit to see whether this would overrun it.',
    add: 'Add a budget',
    working: '{{name}}: spent + this month’s payment − limit',
    input: 'Edit budgets',
  },
  goals: {
    title: 'Goal delay',
    later: '{{days}} later',
    prompt: 'Saving for something? See how far this would push it back.',
    add: 'Add a goal',
    working: '{{name}}: price × 30 ÷ monthly contribution, rounded up',
    noContribution: 'This goal has no monthly contribution.',
    input: 'Edit goals',
  },
  curve: {
    title: 'Next 30 days',
    fromToday: 'balance from today',
    from: 'balance from {{date}}',
    entered: 'Balance on {{date}}',
    estimated: 'Estimated for today',
    payday: 'Payday',
    ifBought: 'If you buy',
    ifNot: 'If you don’t',
    lowest: 'Lowest {{amount}}',
    summary:
      'Your balance over the next 30 days if you buy. {{lowest}}, with {{days}} below zero.',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    update: 'Update balance',
    stale:
      'Your balance is out of date. Confirm it to see whether you would go below zero.',
    prompt:
      'Add your balance, income, fixed outflows and payday to see the month ahead.',
    working:
      '{{date}}: balance − paid − outflows × days ÷ 30 + income × paydays',
    input: 'Edit income and outflows',
  },
};
