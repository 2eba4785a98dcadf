import type {Subscribe} from './subscription';

export interface Lifecycle {
  onResume: Subscribe;
  onBackground: Subscribe;
}
