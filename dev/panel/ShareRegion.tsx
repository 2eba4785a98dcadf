import type {Device} from '../standIns';
import {Region, useCell} from './Region';

export function ShareRegion({device}: {device: Device}) {
  return (
    <Region name="Share sheet">
      <p>{useCell(device.share.offered)?.name ?? 'Nothing shared yet.'}</p>
    </Region>
  );
}
