import {useTranslation} from 'react-i18next';
import {Screen} from '../components/base';
import type {SectionProps} from '../navigation/routes';

export function SettingsContainer({navigation}: SectionProps<'Settings'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('common.sections.Settings')}
      onMenu={navigation.openDrawer}>
      {null}
    </Screen>
  );
}
