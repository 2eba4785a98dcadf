import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services';
import {dataReplaced} from './events';
import {listeners} from './listeners';
import {openApp} from './listeners/time';
import {loadStoredData} from './persist/engine';
import {keepSaved} from './persist/keepSaved';
import {createSaver} from './persist/saver';
import {rootReducer} from './rootReducer';
import {saveEnded} from './slices/session';
import {replacementRequested} from './thunks/replaceUserData';
import {catchUp} from './thunks/time';
import type {AppDispatch, RootState, StoreTools} from './types';

/** Loads the stored data first, so that no store exists to overwrite it if the load fails. */
export async function openStore(services: Services) {
  const saver = createSaver(await loadStoredData(services.storage), failed => {
    if (failed !== getState().session.saveFailed) {
      dispatch(saveEnded({failed}));
    }
  });
  const tools: StoreTools = {
    services,
    saveNow() {
      persistor.flush();
      return saver.saveLatest();
    },
  };
  const saveBeforeReplacing: Middleware = api => next => action =>
    replacementRequested.match(action)
      ? saver.saveAhead(action.payload, () =>
          api.dispatch(dataReplaced(action.payload)),
        )
      : next(action);

  const listening = createListenerMiddleware();
  const store = configureStore({
    reducer: persistReducer<RootState>(saver.persistConfig, rootReducer),
    devTools: false,
    // The development checks walk all of the state on every action.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: tools},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listening.middleware, saveBeforeReplacing),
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
