import {useSyncExternalStore} from 'react';
import type {Device} from '../standIns';
import {Region, useCell} from './Region';

const when = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function RemindersRegion({
  device: {reminders, clock},
}: {
  device: Device;
}) {
  const all = useCell(reminders.all);
  const due = useSyncExternalStore(
    clock.onTick,
    () => all.filter(({at}) => at <= clock.now()).length,
  );
  return (
    <Region name="Reminders">
      {all.length === 0 && <p>None pending.</p>}
      <div className="reminders">
        {all.map((reminder, index) => (
          <button
            key={reminder.id}
            disabled={index >= due}
            onClick={() => reminders.tap(reminder)}>
            <b>{reminder.title}</b> {reminder.body}
            <small>
              {index < due ? 'Due: tap to open' : when.format(reminder.at)}
            </small>
          </button>
        ))}
      </div>
    </Region>
  );
}
