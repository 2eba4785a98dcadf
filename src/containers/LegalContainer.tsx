import type {StackProps} from '../navigation/routes';
import {LegalScreen} from '../screens/LegalScreen';

export function LegalContainer({navigation, route}: StackProps<'Legal'>) {
  return <LegalScreen page={route.params.page} onBack={navigation.goBack} />;
}
