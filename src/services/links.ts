import type {Subscribe} from './subscription';

export const LINK_PREFIX = 'afterwant://';

export interface LinkService {
  /** Gives each afterwant:// link, including the one that launched the app. */
  onOpen: Subscribe<string>;
  openSystemSettings(): Promise<void>;
}
