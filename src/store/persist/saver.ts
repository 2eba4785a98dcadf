import {oneAtATime} from '../listeners/oneAtATime';
import type {StoredData, UserData} from '../userData';
import type {loadStoredData} from './engine';
import {STORED_KINDS} from './shelves';

/** Stands between redux-persist and the engine, and makes every write wait for the one before. */
export function createSaver(
  {stored, save}: Awaited<ReturnType<typeof loadStoredData>>,
  onSaveEnded: (failed: boolean) => void,
) {
  let latest = stored;
  let queue = Promise.resolve();
  const inTurn = (job: () => Promise<void>) => (queue = queue.then(job, job));

  const saveLatest = oneAtATime(async () => {
    try {
      await inTurn(() => save(latest));
    } catch (error) {
      onSaveEnded(true);
      throw error;
    }
    onSaveEnded(false);
  });

  /** Writes data that is not in the state yet. `adopt` puts it there, before any other write. */
  const saveAhead = (data: UserData, adopt: () => void) =>
    inTurn(async () => {
      await save({...latest, ...data});
      latest = {...latest, ...data};
      adopt();
    });

  // Unserialised, so that the engine can see which records changed.
  const persistConfig = {
    key: 'afterwant',
    whitelist: STORED_KINDS,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => stored,
      async setItem(_: string, data: StoredData) {
        latest = {...data};
        await saveLatest().catch(() => {});
      },
      removeItem: async () => {},
    },
  };

  return {persistConfig, saveLatest, saveAhead};
}
