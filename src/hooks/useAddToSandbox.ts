import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {StackNavigation} from '../navigation/routes';
import {MIN_COMPARED, type OpenItem} from '../rules/records';
import {comparePicks, pickItem} from '../store/thunks/sandbox';
import {useToast} from './useOverlays';
import {useAppDispatch} from './useStore';

export function useAddToSandbox(): (item: OpenItem) => void {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const toast = useToast();

  const openSandbox = () => navigation.popTo('Main', {screen: 'Sandbox'});
  const open = {label: t('sandbox.open'), onPress: openSandbox};
  const compare = {
    label: t('sandbox.compare'),
    onPress() {
      dispatch(comparePicks());
      openSandbox();
    },
  };

  return item => {
    const picked = dispatch(pickItem(item));
    if (picked === undefined) {
      toast({message: t('sandbox.full'), action: open});
    } else if (picked < MIN_COMPARED) {
      toast({message: t('sandbox.addedFirst'), action: open});
    } else {
      toast({message: t('sandbox.added', {number: picked}), action: compare});
    }
  };
}
