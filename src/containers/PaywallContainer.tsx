import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function PaywallContainer({navigation}: StackProps<'Paywall'>) {
  return (
    <Screen title="Paywall" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
