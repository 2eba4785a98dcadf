import type {Device} from '../standIns';
import {Region, useCell} from './Region';

export function WidgetRegion({device}: {device: Device}) {
  return (
    <Region name="Widget">
      <p>{useCell(device.widget.snapshot)?.amountText}</p>
    </Region>
  );
}
