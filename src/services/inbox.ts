import type {Subscribe} from './subscription';

/** Holds events that arrive before anyone listens, such as the tap that launched the app. */
export function createInbox<Event>() {
  const waiting: Event[] = [];
  let reader: ((event: Event) => void) | undefined;
  const subscribe: Subscribe<Event> = listener => {
    reader = listener;
    waiting.splice(0).forEach(event => listener(event));
    return () => {
      reader = reader === listener ? undefined : reader;
    };
  };
  return {
    subscribe,
    post(event: Event) {
      if (reader) {
        reader(event);
      } else {
        waiting.push(event);
      }
    },
  };
}
