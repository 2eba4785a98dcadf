import type * as en from '../en';

export const errors: typeof en.errors = {
  blankText: '请输入名称。',
  tooLong: '最多 {{max}} 个字。',
  amount: {
    blank: '请输入金额。',
    unclear: '没看懂这个金额，请只输入一个数字，例如 1299。',
    tooPrecise: '最多保留两位小数。',
  },
  noMinorUnits: '{{currency}} 没有小数位。',
  notAboveZero: '金额需大于 0。',
  negative: '金额不能小于 0。',
  tooLarge: '不能超过 {{max}}。',
  between: '请输入 {{min}} 到 {{max}} 之间的数字。',
  wholeBetween: '请输入 {{min}} 到 {{max}} 之间的整数。',
  tooManyDecimals: '最多保留 {{decimals}} 位小数。',
};
