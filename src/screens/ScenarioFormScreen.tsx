import {BonusForm} from '../components/scenarios/bonus/BonusForm';
import {CarForm} from '../components/scenarios/car/CarForm';
import {CartForm} from '../components/scenarios/cart/CartForm';
import type {ScenarioFormProps} from '../components/scenarios/form/useScenarioForm';
import {MoveForm} from '../components/scenarios/move/MoveForm';
import {PhoneForm} from '../components/scenarios/phone/PhoneForm';
import type {ScenarioType} from '../rules/records';

export function ScenarioFormScreen({
  type,
  run,
  ...props
}: ScenarioFormProps<ScenarioType> & {type: ScenarioType}) {
  switch (type) {
    case 'bonus':
      return (
        <BonusForm {...props} run={run?.type === type ? run : undefined} />
      );
    case 'cart':
      return <CartForm {...props} run={run?.type === type ? run : undefined} />;
    case 'phone':
      return (
        <PhoneForm {...props} run={run?.type === type ? run : undefined} />
      );
    case 'move':
      return <MoveForm {...props} run={run?.type === type ? run : undefined} />;
    case 'car':
      return <CarForm {...props} run={run?.type === type ? run : undefined} />;
  }
}
