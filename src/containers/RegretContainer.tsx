import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function RegretContainer({navigation}: StackProps<'Regret'>) {
  return (
    <Screen title="Regret" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
