import type {RegretAnswer, Source} from '../../src/rules/records';

export type Outcome = 'open' | 'blocked' | 'bought' | RegretAnswer;

export type SampleWish = [
  id: string,
  en: string,
  zh: string,
  price: number,
  category: string,
  desire: number,
  source: Source,
  hoursAgo: number,
  outcome: Outcome,
];

// prettier-ignore
export const SAMPLE_WISHES: SampleWish[] = [
  ['headphones', 'Headphones', '降噪耳机', 3299, 'gadgets', 5, 'livestream', 17, 'open'],
  ['camera', 'Instant camera', '拍立得', 1280, 'gadgets', 4, 'social', 18, 'open'],
  ['shoes', 'Trail shoes', '越野跑鞋', 899, 'clothes', 4, 'social', 26, 'open'],
  ['kettle', 'Pour-over kettle', '手冲壶', 459, 'home', 3, 'friend', 50, 'open'],
  ['reader', 'E-reader', '电子阅读器', 998, 'hobbies', 3, 'friend', 73, 'bought'],
  ['keyboard', 'Mechanical keyboard', '机械键盘', 699, 'gadgets', 4, 'livestream', 57, 'blocked'],
  ['projector', 'Mini projector', '迷你投影仪', 1899, 'gadgets', 4, 'livestream', 96, 'blocked'],
  ['coat', 'Wool coat', '羊毛大衣', 1190, 'clothes', 3, 'social', 105, 'blocked'],
  ['fryer', 'Air fryer', '空气炸锅', 399, 'home', 2, 'livestream', 143, 'blocked'],
  ['candle', 'Scented candle', '香薰蜡烛', 199, 'home', 2, 'social', 144, 'blocked'],
  ['scarf', 'Cashmere scarf', '羊绒围巾', 250, 'clothes', 3, 'social', 146, 'yes'],
  ['charger', 'Travel charger', '旅行充电器', 169, 'gadgets', 3, 'livestream', 142, 'no'],
  ['watch', 'Running watch', '运动手表', 2380, 'gadgets', 5, 'ad', 310, 'blocked'],
  ['lamp', 'Sunset lamp', '落日灯', 129, 'home', 3, 'social', 478, 'yes'],
  ['jacket', 'Down jacket', '羽绒服', 899, 'clothes', 4, 'store', 606, 'no'],
  ['boxes', 'Blind box set', '盲盒整盒', 708, 'hobbies', 4, 'social', 647, 'yes'],
  ['serum', 'Skincare set', '护肤套装', 560, 'home', 3, 'social', 815, 'no'],
  ['dinner', 'Tasting menu', '主厨套餐', 680, 'eating', 3, 'friend', 778, 'neutral'],
  ['vacuum', 'Robot vacuum', '扫地机器人', 2499, 'home', 4, 'livestream', 1367, 'no'],
  ['console', 'Game console', '游戏机', 2099, 'hobbies', 5, 'livestream', 1390, 'blocked'],
  ['drone', 'Pocket drone', '口袋无人机', 3188, 'hobbies', 4, 'ad', 1392, 'blocked'],
  ['boots', 'Leather boots', '皮靴', 1099, 'clothes', 3, 'store', 1133, 'blocked'],
];
