import type * as en from '../en';

export const substitutes: typeof en.substitutes = {
  title: '替代消费',
  intro: '每个心愿都会换算成日常消费，看看同样的钱还能买什么。',
  buys: '{{amount}} 可换 {{number}} 份',
  buysNone: '{{amount}} 不够一份',
  add: '添加替代消费',
  new: '新建替代消费',
  edit: '编辑替代消费',
  name: '名称',
  namePlaceholder: '电影票、奶茶……',
  unitPrice: '单价',
  deleteMessage: '之后不再用它来换算价格。',
  addBack: '找回默认项',
  emptyTitle: '还没有可换算的东西',
  emptyMessage: '添加一样你常买的东西，再填上单价。',
  presets: {coffee: '咖啡', hotpot: '火锅', trip: '短途旅行'},
};
