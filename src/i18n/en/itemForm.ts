export const itemForm = {
  editTitle: 'Edit item',
  price: 'Price',
  priceHint: 'Type a price to see what it really costs.',
  ofWork: '{{hours}} of work',
  presetCount: '{{amount}} {{name}}',
  ownCount: '{{amount}} × {{name}}',
  underOnePreset: 'Less than one {{name}}',
  underOneOwn: '{{name}}: less than one',
  overBudget: 'Over budget',
  name: 'Name',
  namePlaceholder: 'What do you want?',
  category: 'Category',
  newCategory: '+ New',
  desire: 'How much do you want it?',
  desireLevels: {
    passing: 'Just curious',
    mild: 'Nice to have',
    clear: 'Want it',
    strong: 'Really want it',
    urgent: 'Must have it',
  },
  source: 'What made you want it?',
  note: 'Note',
  notePlaceholder: 'Why now?',
  locked:
    'Price, desire and source stay as they were when you decided, so that your reports do not change.',
  cooling: {
    starts: 'This one will cool for <b>{{hours}}\u00a0h</b>, until {{until}}.',
    restarts:
      'With this change it will cool for <b>{{hours}}\u00a0h</b> from now, until {{until}}.',
    continues: 'This one keeps cooling until <b>{{until}}</b>.',
  },
};
