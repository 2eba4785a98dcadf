import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function SubstitutesContainer({navigation}: StackProps<'Substitutes'>) {
  return (
    <Screen title="Substitutes" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
