import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function BudgetsContainer({navigation}: StackProps<'Budgets'>) {
  return (
    <Screen title="Budgets & Goals" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
