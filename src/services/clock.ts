import type {Timestamp} from '../rules/calendar';
import type {Subscribe} from './subscription';

export interface Clock {
  now(): Timestamp;
  /** Fires a few times a minute while the app is open. */
  onTick: Subscribe;
}
