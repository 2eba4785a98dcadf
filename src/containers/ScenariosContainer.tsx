import {useTranslation} from 'react-i18next';
import {Screen} from '../components/base';
import type {SectionProps} from '../navigation/routes';

export function ScenariosContainer({navigation}: SectionProps<'Scenarios'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('common.sections.Scenarios')}
      onMenu={navigation.openDrawer}>
      {null}
    </Screen>
  );
}
