export const settings = {
  groups: {
    money: 'Your money',
    reminders: 'Reminders and widget',
    display: 'Display',
    data: 'Your data',
    about: 'About',
  },
  profileNote: 'Income, balance, currency and threshold',
  substitutesNote: 'What else the money could buy',
  budgetsNote: 'Monthly limits and savings goals',
  pro: {
    title: 'Afterwant Pro',
    offer: 'Unlock scenarios, restore purchases',
    active: 'Active. Every scenario is unlocked.',
  },
  notifications: {
    title: 'Notifications',
    note: 'When cooling ends, and to look back on a purchase',
    denied:
      'Your phone is blocking notifications from Afterwant, so reminders show on the wish list instead.',
  },
  hideWidgetAmount: {
    title: 'Hide widget amount',
    note: 'The widget shows only how many things you gave up',
  },
  system: 'Same as device',
  appearance: {title: 'Appearance', light: 'Light', dark: 'Dark'},
  language: 'Language',
  backup: {
    title: 'Backup and restore',
    note: 'Keep a copy, or move to another phone',
  },
  privacy: {
    title: 'Privacy',
    note: 'Everything stays on this device. Nothing is uploaded or collected.',
  },
  terms: 'Terms of use',
  version: 'Version {{version}}',
  deleteNamed: 'Delete “{{name}}”?',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes your wishes, photos, profile, budgets, goals, saved scenarios and reminders from this device, and cannot be undone. Your purchases of Pro and scenario packs are kept.',
    confirm: 'Delete everything',
    done: 'All data was deleted.',
    failed:
      'Nothing was deleted, because the phone’s storage could not be written. Try again.',
  },
};
