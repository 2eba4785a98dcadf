import type {WidgetService} from '../widget';
import NativeAfterwant from './specs/NativeAfterwant';

export function createWidget(): WidgetService {
  return {
    async write(snapshot) {
      if (!NativeAfterwant) {
        throw new Error('NativeAfterwant is not registered.');
      }
      await NativeAfterwant.writeWidgetSnapshot(JSON.stringify(snapshot));
    },
  };
}
