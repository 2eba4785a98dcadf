import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function ScenarioFormContainer({
  navigation,
}: StackProps<'ScenarioForm'>) {
  return (
    <Screen title="ScenarioForm" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
