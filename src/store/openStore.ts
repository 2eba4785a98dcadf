import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services';
import {listeners} from './listeners';
import {openApp} from './listeners/time';
import {createEngine} from './persist/engine';
import {rootReducer} from './rootReducer';
import {catchUp} from './thunks/time';
import type {AppDispatch, RootState, StoreTools} from './types';
import {freshData, type StoredData} from './userData';

/** Loads the stored data first, so that no store exists to overwrite it if the load fails. */
export async function openStore(services: Services) {
  const engine = createEngine(services.storage);
  const stored = await engine.load();
  const persistConfig = {
    key: 'afterwant',
    whitelist: Object.keys(freshData),
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => stored,
      setItem: (
        _: string,
        {_persist, ...data}: StoredData & {_persist: unknown},
      ) => engine.save(data),
      removeItem: async () => {},
    },
  };
  const tools: StoreTools = {services, saveNow: () => persistor.flush()};
  const listening = createListenerMiddleware();
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    devTools: false,
    // The development checks walk all of the state on every action.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: tools},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listening.middleware),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });
  const {dispatch, getState} = store;
  dispatch(catchUp());
  const listen = listening.startListening.withTypes<RootState, AppDispatch>();
  const subscriptions = listeners.flatMap(
    start => start({...tools, listen, dispatch, getState}) ?? [],
  );
  dispatch(openApp());
  return {
    store,
    saveNow: tools.saveNow,
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      listening.clearListeners();
    },
  };
}

export type OpenedStore = Awaited<ReturnType<typeof openStore>>;
