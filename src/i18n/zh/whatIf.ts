import type * as en from '../en';

export const whatIf: typeof en.whatIf = {
  open: '换个买法',
  close: '结束试算',
  nothingSaved: '只是试算，不会保存',
  questions: {
    price: '价格',
    day: '日期',
    instalments: '分期',
    uses: '单次成本',
  },
  price: '换个价格',
  keepPrice: '改成这个价',
  earlier: '早一天买',
  later: '晚一天买',
  dragHint: '也可以拖动曲线上的圆点',
  instalment: '每期金额',
  months: '期数',
  total: {
    more: '合计 <b>{{total}}</b>，比全款<b>多付 {{extra}}</b>。',
    same: '合计 <b>{{total}}</b>，与全款相同。',
    less: '合计 <b>{{total}}</b>，比全款少付 {{extra}}。',
  },
  uses: '预计使用次数',
  perUse: '每用一次花 <b>{{amount}}</b>。',
};
