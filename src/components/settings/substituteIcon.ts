import type {Substitute} from '../../rules/records';
import type {IconName} from '../base';

const PRESET_ICONS = {
  coffee: 'cafe-outline',
  hotpot: 'restaurant-outline',
  trip: 'airplane-outline',
} as const;

export const substituteIcon = (substitute: Substitute): IconName =>
  'preset' in substitute ? PRESET_ICONS[substitute.preset] : 'pricetag-outline';
