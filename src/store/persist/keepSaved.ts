import type {Listener} from '../types';

/** redux-persist writes on a timer, which a phone may never let fire, and it does not retry. */
export const keepSaved: Listener = ({listen, getState, saveNow, services}) => {
  // A failure is already in the session, where the banner shows it.
  const flush = () => saveNow().catch(() => {});
  const retry = () => getState().session.saveFailed && flush();
  listen({
    predicate: (_, state, before) =>
      state.items !== before.items ||
      state.entitlements !== before.entitlements,
    effect: flush,
  });
  return [
    services.lifecycle.onBackground(flush),
    services.lifecycle.onResume(retry),
    services.clock.onTick(retry),
  ];
};
