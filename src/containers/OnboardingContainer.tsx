import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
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

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 'welcome') {
        return undefined;
      }
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep('welcome');
        return true;
      });
      return () => back.remove();
    }, [step]),
  );

  return (
    <OnboardingScreen
      step={step}
      form={form}
      onContinue={step === 'welcome' ? () => setStep('profile') : form.submit}
      onBack={() => setStep('welcome')}
      onSkip={async () => {
        if (!form.dirty || (await confirmDiscard())) {
          finish();
        }
      }}
      onRestore={() => navigation.navigate('Backup')}
    />
  );
}
