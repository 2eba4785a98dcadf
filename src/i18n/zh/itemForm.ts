import type * as en from '../en';

export const itemForm: typeof en.itemForm = {
  editTitle: '编辑心愿',
  price: '价格',
  priceHint: '输入价格，看看它的真实代价。',
  ofWork: '工作 {{hours}}',
  presetCount: '{{amount}} {{name}}',
  ownCount: '{{name}} × {{amount}}',
  underOnePreset: '不到一{{name}}',
  underOneOwn: '不到一份{{name}}',
  overBudget: '超出预算',
  name: '名称',
  namePlaceholder: '想买什么？',
  category: '分类',
  newCategory: '+ 新建',
  desire: '有多想要？',
  desireLevels: {
    passing: '随便看看',
    mild: '有点心动',
    clear: '想要',
    strong: '很想要',
    urgent: '非买不可',
  },
  source: '在哪儿被种草的？',
  note: '备注',
  notePlaceholder: '为什么现在想要？',
  locked: '已经做了决定，价格、心动程度和来源不再改动，以免影响月报。',
  cooling: {
    starts: '保存后冷静 <b>{{hours}}\u00a0小时</b>，到{{until}} 结束。',
    restarts: '修改后将重新冷静 <b>{{hours}}\u00a0小时</b>，到{{until}} 结束。',
    continues: '冷静期不变，到<b>{{until}}</b> 结束。',
  },
};
