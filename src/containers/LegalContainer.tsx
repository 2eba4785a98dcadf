import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function LegalContainer({navigation}: StackProps<'Legal'>) {
  return (
    <Screen title="Legal" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
