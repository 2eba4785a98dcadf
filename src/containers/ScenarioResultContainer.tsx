import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function ScenarioResultContainer({
  navigation,
}: StackProps<'ScenarioResult'>) {
  return (
    <Screen title="ScenarioResult" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
