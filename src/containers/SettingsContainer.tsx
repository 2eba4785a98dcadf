import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../hooks/useOverlays';
import {useServices} from '../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import {SettingsScreen} from '../screens/SettingsScreen';
import {selectHasPro} from '../store/selectors/access';
import {settingsChanged} from '../store/slices/settings';
import {deleteAllData} from '../store/thunks/deleteAllData';

export function SettingsContainer({navigation}: SectionProps<'Settings'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const {links} = useServices();
  const settings = useAppSelector(state => state.settings);
  const hasPro = useAppSelector(selectHasPro);
  const notificationsDenied = useAppSelector(
    state => state.session.notificationsDenied,
  );

  async function deleteAll() {
    const confirmed = await confirm({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      confirmLabel: t('settings.deleteAll.confirm'),
      destructive: true,
    });
    if (!confirmed) {
      return;
    }
    try {
      await dispatch(deleteAllData());
      toast({message: t('settings.deleteAll.done')});
    } catch {
      toast({message: t('settings.deleteAll.failed'), tone: 'error'});
    }
  }

  return (
    <SettingsScreen
      settings={settings}
      hasPro={hasPro}
      notificationsDenied={notificationsDenied}
      onChange={change => dispatch(settingsChanged(change))}
      onOpen={page => navigation.navigate(page)}
      onOpenLegal={page => navigation.navigate('Legal', {page})}
      onOpenSystemSettings={() => links.openSystemSettings()}
      onDeleteAll={deleteAll}
      onMenu={navigation.openDrawer}
    />
  );
}
