import type * as en from '../en';

export const decisions: typeof en.decisions = {
  buyAnyway: '仍要购买',
  anyway: {
    title: '不等冷静期结束就买？',
    message: '冷静期到{{until}} 结束，买不买由你决定。',
    cancel: '再等等',
  },
  buy: {
    title: '购买「{{name}}」',
    regretDate: '回访日期',
    regretNote: '到那天再来问问你买得值不值。',
    addToSpent: '计入本月已花',
    takeOffBalance: '从余额中扣除',
    done: '已购买「{{name}}」，用得开心。',
  },
  blocked: {
    title: '已放弃「{{name}}」',
    titleMany: '已放弃 {{number}}\u00a0件',
    kept: '这笔钱留下来了。',
    keptWithHours: '这笔钱留下来了，相当于工作 {{hours}}。',
    offer: '存进一个目标？',
    sooner: '提前 {{days}}',
    reached: '目标达成',
    deposited: '已存入<b>{{goal}}</b>：{{gain}}',
  },
  undone: '已放回心愿单。',
  tooLateToUndo: '拦截只能在当天撤销。',
  delete: {
    title: '删除「{{name}}」？',
    blocked: '{{month}}的拦截金额将减少 {{price}}，当月月报也会少一次决定。',
    bought:
      '{{month}}的月报会少一笔购买，拦截率和后悔率随之变化。已花金额和余额不变。',
    done: '已删除「{{name}}」。',
  },
};
