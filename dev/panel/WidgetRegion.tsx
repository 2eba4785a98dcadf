import {useSyncExternalStore} from 'react';
import {Icon} from '../../src/components/base';
import {localDateOf, monthOf} from '../../src/rules/calendar';
import {LINK_PREFIX} from '../../src/services/links';
import type {Device} from '../standIns';
import {Region, useCell} from './Region';
import './widget.css';

/** Shrinks a long amount to its column, as the phones do. */
const fitted = (text: string) => ({
  fontSize: `min(30px, ${175 / text.length}cqw)`,
});

export function WidgetRegion({
  device: {widget, clock, links},
}: {
  device: Device;
}) {
  const snapshot = useCell(widget.snapshot);
  const month = useSyncExternalStore(clock.onTick, () =>
    monthOf(localDateOf(clock.now())),
  );
  if (!snapshot) {
    return (
      <Region name="Widget">
        <p>The app has not written to the widget yet.</p>
      </Region>
    );
  }
  const [amount, count] =
    snapshot.month === month
      ? [snapshot.amountText, snapshot.countText]
      : [snapshot.zeroAmountText, snapshot.zeroCountText];
  const summary = (
    <button
      className="summary"
      onClick={() => links.open(`${LINK_PREFIX}wishes`)}>
      <Icon name="shield-checkmark-outline" size={26} color="onBand" />
      <span className="title">{snapshot.titleText}</span>
      <span className="amount" style={fitted(amount)}>
        {amount}
      </span>
      <span>{count}</span>
    </button>
  );
  return (
    <Region name="Widget">
      <div className="widgets">
        <div className="widget" role="group" aria-label="Small">
          {summary}
        </div>
        <div className="widget medium" role="group" aria-label="Medium">
          {summary}
          <button
            className="add"
            onClick={() => links.open(`${LINK_PREFIX}add`)}>
            <Icon name="add-outline" size={30} color="onBand" />
            {snapshot.addText}
          </button>
        </div>
      </div>
    </Region>
  );
}
