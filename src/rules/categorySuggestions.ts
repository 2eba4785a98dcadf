import type {Category} from './records';

export const CATEGORY_SUGGESTIONS = [
  {key: 'eatingOut', icon: 'restaurant', tint: 'red'},
  {key: 'clothes', icon: 'shirt', tint: 'pink'},
  {key: 'gadgets', icon: 'headset', tint: 'indigo'},
  {key: 'home', icon: 'home', tint: 'amber'},
  {key: 'beauty', icon: 'sparkles', tint: 'pink'},
  {key: 'hobbies', icon: 'game-controller', tint: 'blue'},
  {key: 'travel', icon: 'airplane', tint: 'green'},
] as const satisfies readonly (Pick<Category, 'icon' | 'tint'> & {
  key: string;
})[];
