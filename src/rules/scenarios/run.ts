import type {Timestamp} from '../calendar';
import type {Finances} from '../cost/simulation';
import type {ScenarioDraft, ScenarioRun} from '../records';
import {workOutBonus} from './bonus';
import {workOutCar} from './car';
import {workOutCart} from './cart';
import {workOutMove} from './move';
import {workOutPhone} from './phone';

function withResult(draft: ScenarioDraft, finances: Finances) {
  switch (draft.type) {
    case 'bonus':
      return {...draft, result: workOutBonus(draft.inputs, finances.profile)};
    case 'cart':
      return {...draft, result: workOutCart(draft.inputs, finances)};
    case 'phone':
      return {...draft, result: workOutPhone(draft.inputs, finances.profile)};
    case 'move':
      return {...draft, result: workOutMove(draft.inputs, finances.profile)};
    case 'car':
      return {...draft, result: workOutCar(draft.inputs, finances.profile)};
  }
}

/** `base` is a new identity, or the run being edited, which keeps whether it was applied. */
export function workOutRun(
  base: Pick<ScenarioRun, 'id' | 'createdAt'>,
  draft: ScenarioDraft,
  finances: Finances,
  now: Timestamp,
): ScenarioRun {
  return {
    ...base,
    ...withResult(draft, finances),
    name: draft.name,
    workedOutAt: now,
  };
}
