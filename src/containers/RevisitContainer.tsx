import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function RevisitContainer({navigation}: StackProps<'Revisit'>) {
  return (
    <Screen title="Revisit" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
