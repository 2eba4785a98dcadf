import {Screen} from '../components/base';
import type {StackProps} from '../navigation/routes';

export function OnboardingContainer({navigation}: StackProps<'Onboarding'>) {
  return (
    <Screen title="Onboarding" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
