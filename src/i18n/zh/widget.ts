import type * as en from '../en';

export const widget: typeof en.widget = {};
