import {PRODUCT_KEYS, type ProductKey} from '../../src/rules/products';
import type {Device} from '../standIns';
import {STORE_MODES} from '../standIns/billing';
import {Region, useCell} from './Region';

export function StoreRegion({device: {billing, lifecycle}}: {device: Device}) {
  const mode = useCell(billing.mode);
  const owned = useCell(billing.owned);
  const pending = useCell(billing.pending);
  const timesManaged = useCell(billing.timesManaged);

  function toggle(product: ProductKey) {
    billing.owned.set(
      owned.includes(product)
        ? owned.filter(other => other !== product)
        : [...owned, product],
    );
    // As on a phone, the app learns of it when it next comes to the front.
    lifecycle.resume();
  }

  return (
    <Region name="Test store">
      <div className="controls">
        <label>
          Store answers
          <select
            value={mode}
            onChange={event =>
              billing.mode.set(event.target.value as typeof mode)
            }>
            {STORE_MODES.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
        {pending && (
          <button onClick={billing.approvePending}>Approve {pending}</button>
        )}
      </div>
      <div className="controls" role="group" aria-label="The account owns">
        <small>Owns</small>
        {PRODUCT_KEYS.map(product => (
          <label key={product}>
            <input
              type="checkbox"
              checked={owned.includes(product)}
              onChange={() => toggle(product)}
            />
            {product}
          </label>
        ))}
      </div>
      {timesManaged > 0 && (
        <p>
          The app opened the store’s subscriptions page. Untick a plan to end
          it.
        </p>
      )}
    </Region>
  );
}
