import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import {useConfirm, useToast} from '../hooks/useOverlays';
import {useProfileForm} from '../hooks/useProfileForm';
import {useAppDispatch} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import type {Currency} from '../rules/currencies';
import type {ProfileDraft} from '../rules/profile';
import {ProfileScreen} from '../screens/ProfileScreen';
import {saveProfile} from '../store/thunks/profile';

export function ProfileContainer({navigation}: StackProps<'Profile'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const {currency} = useFormat();
  const form = useProfileForm(save);
  const allowLeaving = useLeaveGuard(form.dirty);

  function confirmRelabelling(to: Currency) {
    return confirm({
      title: t('profile.currencyChange.title', {
        currency: t(`profile.currencies.${to}`),
      }),
      message: t('profile.currencyChange.message', {from: currency, to}),
      confirmLabel: t('profile.currencyChange.confirm'),
    });
  }

  async function save(draft: ProfileDraft): Promise<void> {
    if (
      draft.currency === currency ||
      (await confirmRelabelling(draft.currency))
    ) {
      dispatch(saveProfile(draft));
      allowLeaving();
      navigation.goBack();
      toast({message: t('profile.saved')});
    }
  }

  return <ProfileScreen form={form} onBack={navigation.goBack} />;
}
