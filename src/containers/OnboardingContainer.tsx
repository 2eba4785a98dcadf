import {useState} from 'react';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {useConfirmDiscard} from '../hooks/useOverlays';
import {useProfileForm} from '../hooks/useProfileForm';
import {useAppDispatch} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {
  OnboardingScreen,
  type OnboardingStep,
} from '../screens/OnboardingScreen';
import {settingsChanged} from '../store/slices/settings';
import {saveProfile} from '../store/thunks/profile';

export function OnboardingContainer({navigation}: StackProps<'Onboarding'>) {
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const [step, setStep] = useState<OnboardingStep>('welcome');
  const finish = () => dispatch(settingsChanged({onboarded: true}));
  const form = useProfileForm(draft => {
    dispatch(saveProfile(draft));
    finish();
  });

  const backToWelcome = () => setStep('welcome');
  useAndroidBack(step !== 'welcome', backToWelcome);

  return (
    <OnboardingScreen
      step={step}
      form={form}
      onContinue={step === 'welcome' ? () => setStep('profile') : form.submit}
      onBack={backToWelcome}
      onSkip={async () => {
        if (!form.dirty || (await confirmDiscard())) {
          finish();
        }
      }}
      onRestore={() => navigation.navigate('Backup')}
    />
  );
}
