const full = {sample: 'demo', open: 'budgets'};
const empty = {sample: 'empty', open: 'budgets'};

const showGoals = app =>
  app.control('tab', app.t('budgets.tabs.goals')).click();

export default [
  {name: 'budgets-full', address: full},
  {name: 'budgets-empty', address: empty},
  {
    name: 'budgets-new-category',
    address: empty,
    steps: app => app.tap(app.t('budgets.category.add')),
  },
  {
    name: 'budgets-edit-category',
    address: full,
    steps: app => app.tap(/^(Gadgets|数码)/),
  },
  {
    name: 'budgets-spending',
    address: full,
    steps: app => app.tap(app.t('budgets.spending.update')),
  },
  {
    name: 'budgets-new-month',
    address: full,
    steps: app => app.moveClockTo('2027-02-01T09:00'),
  },
  {name: 'budgets-goals', address: full, steps: showGoals},
  {name: 'budgets-goals-empty', address: empty, steps: showGoals},
  {
    name: 'budgets-edit-goal',
    address: full,
    async steps(app) {
      await showGoals(app);
      await app.tap(/^(Travel fund|旅行基金)/);
    },
  },
];
