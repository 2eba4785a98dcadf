import type {ScenarioType} from '../../rules/records';
import type {Tint} from '../../styles';
import type {IconName} from '../base';

export const SCENARIO_LOOKS: Record<
  ScenarioType,
  {icon: IconName; tint: Tint}
> = {
  bonus: {icon: 'gift-outline', tint: 'red'},
  cart: {icon: 'cart-outline', tint: 'amber'},
  phone: {icon: 'phone-portrait-outline', tint: 'indigo'},
  move: {icon: 'home-outline', tint: 'green'},
  car: {icon: 'car-outline', tint: 'blue'},
};
