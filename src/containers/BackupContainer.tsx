import {useTranslation} from 'react-i18next';
import {useBackUp} from '../hooks/useBackUp';
import {useToast} from '../hooks/useOverlays';
import {useRestore} from '../hooks/useRestore';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {BackupScreen} from '../screens/BackupScreen';
import {replaceUserData} from '../store/thunks/replaceUserData';

export function BackupContainer({navigation}: StackProps<'Backup'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const onboarded = useAppSelector(state => state.settings.onboarded);
  const backUp = useBackUp();
  const restore = useRestore({
    replacesData: onboarded,
    replaceRecords: data => dispatch(replaceUserData(data)),
    onRestored() {
      toast({message: t('backup.restore.done')});
      // Coming from onboarding, the navigator opens the wish list by itself.
      if (onboarded && navigation.isFocused()) {
        navigation.popTo('Main', {screen: 'WishList'});
      }
    },
  });
  return (
    <BackupScreen
      backUp={onboarded ? backUp : undefined}
      restore={restore}
      onBack={navigation.goBack}
    />
  );
}
