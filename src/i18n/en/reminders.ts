export const reminders = {
  channel: 'Reminders',
  revisit: {title: 'Still want it?', body: 'The wait is over for “{{name}}”.'},
  regret: {title: 'Do you regret it?', body: 'How is “{{name}}” working out?'},
};
