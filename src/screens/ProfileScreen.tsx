import {useTranslation} from 'react-i18next';
import {Button, Screen} from '../components/base';
import {HourWorth} from '../components/profile/HourWorth';
import {ProfileFields} from '../components/profile/ProfileFields';
import type {ProfileForm} from '../hooks/useProfileForm';

export function ProfileScreen({
  form,
  onBack,
}: {
  form: ProfileForm;
  onBack(): void;
}) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('profile.title')}
      onBack={onBack}
      actions={
        <Button variant="band" label={t('common.save')} onPress={form.submit} />
      }
      hero={<HourWorth form={form} />}>
      <ProfileFields form={form} withThreshold />
    </Screen>
  );
}
