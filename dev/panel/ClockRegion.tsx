import {useSyncExternalStore} from 'react';
import {HOUR} from '../../src/rules/calendar';
import type {Device} from '../standIns';
import {Region} from './Region';

const STEPS = {
  '+1 hour': 1,
  '+1 day': 24,
  '+1 week': 7 * 24,
  '+30 days': 30 * 24,
};

export function ClockRegion({device: {clock}}: {device: Device}) {
  const time = useSyncExternalStore(clock.onTick, () =>
    new Date(clock.now()).toLocaleString('en-GB', {
      dateStyle: 'full',
      timeStyle: 'short',
    }),
  );
  return (
    <Region name="Clock">
      <p>{time}</p>
      <div className="controls">
        {Object.entries(STEPS).map(([label, hours]) => (
          <button key={label} onClick={() => clock.advance(hours * HOUR)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.moveTo(Date.now())}>Real time</button>
      </div>
    </Region>
  );
}
