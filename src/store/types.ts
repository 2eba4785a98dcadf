import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services';
import type {Unsubscribe} from '../services/subscription';
import type {rootReducer} from './rootReducer';

export interface StoreTools {
  services: Services;
  /** Writes pending changes at once. Rejects when they could not be saved. */
  saveNow(): Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreTools,
  UnknownAction
>;

export interface ListenerTools extends StoreTools {
  listen: TypedStartListening<RootState, AppDispatch>;
  dispatch: AppDispatch;
  getState(): RootState;
}

/** Runs for the life of the store. It returns its subscriptions to the device, if any. */
export type Listener = (tools: ListenerTools) => Unsubscribe[] | void;
