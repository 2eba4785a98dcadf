import {useTranslation} from 'react-i18next';
import {Button, Screen, Text} from '../components/base';
import {HourWorth} from '../components/profile/HourWorth';
import {ProfileFields} from '../components/profile/ProfileFields';
import {StepDots} from '../components/profile/StepDots';
import {WelcomeHero, WelcomePromises} from '../components/profile/Welcome';
import type {ProfileForm} from '../hooks/useProfileForm';

const STEPS = ['welcome', 'profile'] as const;
export type OnboardingStep = (typeof STEPS)[number];

interface OnboardingScreenProps {
  step: OnboardingStep;
  form: ProfileForm;
  onContinue(): void;
  onBack(): void;
  onSkip(): void;
  onRestore(): void;
}

export function OnboardingScreen({
  step,
  form,
  onContinue,
  onBack,
  onSkip,
  onRestore,
}: OnboardingScreenProps) {
  const {t} = useTranslation();
  const frame = {
    actions: (
      <Button
        variant="band"
        label={t('profile.welcome.skip')}
        onPress={onSkip}
      />
    ),
    footer: (
      <>
        <StepDots step={STEPS.indexOf(step) + 1} steps={STEPS.length} />
        <Button label={t('profile.welcome.continue')} onPress={onContinue} />
      </>
    ),
  };
  // The keys start each step at the top of its page.
  return step === 'welcome' ? (
    <Screen key={step} {...frame} hero={<WelcomeHero />}>
      <WelcomePromises onRestore={onRestore} />
    </Screen>
  ) : (
    <Screen
      key={step}
      {...frame}
      title={t('profile.welcome.numbers')}
      onBack={onBack}
      hero={<HourWorth form={form} />}>
      <Text variant="small" color="secondary">
        {t('profile.welcome.intro')}
      </Text>
      <ProfileFields form={form} />
    </Screen>
  );
}
