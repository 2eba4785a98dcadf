import {AppState, type AppStateStatus} from 'react-native';
import type {Lifecycle} from '../lifecycle';
import type {Subscribe} from '../subscription';

const onEntering =
  (...states: AppStateStatus[]): Subscribe =>
  listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (states.includes(state)) {
        listener();
      }
    });
    return () => subscription.remove();
  };

export function createLifecycle(): Lifecycle {
  return {
    onResume: onEntering('active'),
    // An iOS app that is closed from the app switcher may get no further than inactive.
    onBackground: onEntering('inactive', 'background'),
  };
}
