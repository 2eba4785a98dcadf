import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services';
import {listeners} from './listeners';
import {oneAtATime} from './listeners/oneAtATime';
import {openApp} from './listeners/time';
import {loadStoredData} from './persist/engine';
import {keepSaved} from './persist/keepSaved';
import {STORED_KINDS} from './persist/shelves';
import {rootReducer} from './rootReducer';
import {saveEnded} from './slices/session';
import {catchUp} from './thunks/time';
import type {AppDispatch, RootState, StoreTools} from './types';
import type {StoredData} from './userData';

/** redux-persist hands over the state itself, so that the engine can see what changed. */
function persistConfig(
  stored: StoredData,
  onChange: (data: StoredData) => void,
) {
  return {
    key: 'afterwant',
    whitelist: STORED_KINDS,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => stored,
      setItem: async (_: string, data: StoredData) => onChange({...data}),
      removeItem: async () => {},
    },
  };
}

/** Loads the stored data first, so that no store exists to overwrite it if the load fails. */
export async function openStore(services: Services) {
  const {stored, save} = await loadStoredData(services.storage);
  let latest = stored;
  const saveLatest = oneAtATime(async () => {
    let failed = true;
    try {
      await save(latest);
      failed = false;
    } finally {
      if (failed !== getState().session.saveFailed) {
        dispatch(saveEnded({failed}));
      }
    }
  });
  const config = persistConfig(stored, data => {
    latest = data;
    saveLatest().catch(() => {});
  });
  const tools: StoreTools = {
    services,
    saveNow() {
      persistor.flush();
      return saveLatest();
    },
  };

  const listening = createListenerMiddleware();
  const store = configureStore({
    reducer: persistReducer<RootState>(config, rootReducer),
    devTools: false,
    // The development checks walk all of the state on every action.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: tools},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listening.middleware),
  });
  const {dispatch, getState} = store;
  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });

  dispatch(catchUp());
  const listen = listening.startListening.withTypes<RootState, AppDispatch>();
  const subscriptions = [keepSaved, ...listeners].flatMap(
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
