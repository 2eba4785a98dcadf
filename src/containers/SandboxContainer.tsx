import {useTranslation} from 'react-i18next';
import {Screen} from '../components/base';
import type {SectionProps} from '../navigation/routes';

export function SandboxContainer({navigation}: SectionProps<'Sandbox'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.sections.Sandbox')} onMenu={navigation.openDrawer}>
      {null}
    </Screen>
  );
}
