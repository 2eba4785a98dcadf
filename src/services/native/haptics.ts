import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../haptics';

export function createHaptics(): Haptics {
  return {success: () => trigger('notificationSuccess')};
}
