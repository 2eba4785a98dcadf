import {useTranslation} from 'react-i18next';
import {Screen} from '../components/base';
import type {SectionProps} from '../navigation/routes';

export function ReportContainer({navigation}: SectionProps<'Report'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.sections.Report')} onMenu={navigation.openDrawer}>
      {null}
    </Screen>
  );
}
