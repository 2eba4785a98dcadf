import {useEffect, useReducer, useState} from 'react';
import type {Services} from '../services';
import {openStore, type OpenedStore} from '../store/openStore';
import {LoadFailure, type LoadFault} from '../store/persist/rows';

interface Outcome {
  opened?: OpenedStore;
  fault?: LoadFault;
  /** The attempt that ended this way, counted from 0. */
  attempt?: number;
}

/** Gives neither a store nor a fault for as long as the storage takes to answer. */
export function useOpenedStore(services: Services) {
  const [attempt, reopen] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<Outcome>({});

  useEffect(() => {
    let current = true;
    const opening: Promise<Outcome> = openStore(services).then(
      opened => ({opened, attempt}),
      error => ({
        fault: error instanceof LoadFailure ? error.fault : 'damaged',
        attempt,
      }),
    );
    opening.then(ended => current && setOutcome(ended));
    return () => {
      current = false;
      opening.then(({opened}) => opened?.close());
    };
  }, [services, attempt]);

  const {opened, fault} =
    outcome.attempt === attempt ? outcome : ({} as Outcome);
  return {opened, fault, triedAgain: attempt > 0, reopen};
}
