import type * as en from '../en';

export const reminders: typeof en.reminders = {
  channel: '提醒',
  revisit: {title: '还想要吗？', body: '「{{name}}」的冷静期结束了。'},
  regret: {title: '后悔了吗？', body: '「{{name}}」用得怎么样？'},
};
