import {useTranslation} from 'react-i18next';
import {Screen} from '../components/base';
import type {SectionProps} from '../navigation/routes';

export function WishListContainer({navigation}: SectionProps<'WishList'>) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('common.sections.WishList')}
      onMenu={navigation.openDrawer}>
      {null}
    </Screen>
  );
}
