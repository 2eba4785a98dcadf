import type {Device} from '../standIns';
import {ClockRegion} from './ClockRegion';
import {DataRegion} from './DataRegion';
import './panel.css';
import {Region, Tick} from './Region';
import {RemindersRegion} from './RemindersRegion';
import {ShareRegion} from './ShareRegion';
import {StoreRegion} from './StoreRegion';
import {WidgetRegion} from './WidgetRegion';

/** What lies outside an app: the home screen, notifications, the clock and the stores. */
export function Panel({device}: {device: Device}) {
  return (
    <aside className="panel" aria-label="Outside the app">
      <WidgetRegion device={device} />
      <RemindersRegion device={device} />
      <ShareRegion device={device} />
      <ClockRegion device={device} />
      <DataRegion device={device} />
      <StoreRegion device={device} />
      <Region name="Phone">
        <div className="controls">
          <Tick label="Offline" cell={device.network.offline} />
          <Tick label="Photos denied" cell={device.photoLibrary.denied} />
          <Tick label="Notifications denied" cell={device.reminders.denied} />
          <button onClick={() => device.lifecycle.resume()}>
            Resume the app
          </button>
          <button onClick={() => location.reload()}>Restart the app</button>
        </div>
      </Region>
    </aside>
  );
}
