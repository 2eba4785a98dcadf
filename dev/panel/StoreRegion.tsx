import type {Device} from '../standIns';
import {Region, useCell} from './Region';

export function StoreRegion({device}: {device: Device}) {
  return (
    <Region name="Test store">
      <p>{useCell(device.billing.mode)}</p>
    </Region>
  );
}
