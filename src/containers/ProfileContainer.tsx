import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function ProfileContainer({navigation}: StackProps<'Profile'>) {
  return (
    <Screen title="Profile" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
