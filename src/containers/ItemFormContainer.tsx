import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function ItemFormContainer({navigation}: StackProps<'ItemForm'>) {
  return (
    <Screen title="ItemForm" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
