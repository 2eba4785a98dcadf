import type * as en from '../en';

export const widget: typeof en.widget = {
  title: '本月已拦截',
  givenUp_one: '放弃了 {{count}} 件',
  givenUp_other: '放弃了 {{count}} 件',
};
