export const decisions = {
  buyAnyway: 'Buy anyway',
  anyway: {
    title: 'Buy before the wait is over?',
    message: 'It is cooling until {{until}}. The choice is yours.',
    cancel: 'Keep waiting',
  },
  buy: {
    title: 'Buy “{{name}}”',
    regretDate: 'Regret revisit',
    regretNote: 'On this day you are asked how it turned out.',
    addToSpent: 'Add it to this month’s spending',
    takeOffBalance: 'Take it off my balance',
    done: 'Bought “{{name}}”. Enjoy it.',
  },
  blocked: {
    title: 'You gave up “{{name}}”',
    titleMany: 'You gave up {{number}} things',
    kept: 'stays with you.',
    keptWithHours: 'stays with you. That is {{hours}} of work.',
    offer: 'Put it towards a goal?',
    sooner: '{{days}} sooner',
    reached: 'goal reached',
    deposited: 'Put towards <b>{{goal}}</b>: {{gain}}',
  },
  undone: 'Back on your wish list.',
  tooLateToUndo: 'A block can only be undone on the day it was made.',
  delete: {
    title: 'Delete “{{name}}”?',
    blocked:
      'The amount blocked in {{month}} falls by {{price}}, and that month’s report has one decision fewer.',
    bought:
      'The report for {{month}} has one purchase fewer, which changes its block and regret rates. Your spending and balance stay as they are.',
    done: 'Deleted “{{name}}”.',
  },
};
