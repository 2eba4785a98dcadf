import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function ItemDetailContainer({navigation}: StackProps<'ItemDetail'>) {
  return (
    <Screen title="ItemDetail" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
