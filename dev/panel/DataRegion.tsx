import type {Device} from '../standIns';
import {Region, Tick} from './Region';

const SAMPLES = {
  'Three months': 'demo',
  '5,000 items': '5000',
  'Long names': 'extreme',
};

export function DataRegion({device}: {device: Device}) {
  async function reinstall() {
    device.storage.full.set(false);
    await device.storage.removeMany(await device.storage.getAllKeys());
    await device.reminders.cancelAll();
    device.reminders.timesAsked.set(0);
    location.reload();
  }
  return (
    <Region name="Sample data">
      <div className="controls">
        {Object.entries(SAMPLES).map(([label, sample]) => (
          <button
            key={sample}
            onClick={() => location.assign(`?sample=${sample}`)}>
            {label}
          </button>
        ))}
        <button onClick={reinstall}>Fresh install</button>
        <button onClick={() => location.assign('?sample=demo&storage=damaged')}>
          Damaged data
        </button>
        <Tick label="Storage is full" cell={device.storage.full} />
      </div>
    </Region>
  );
}
