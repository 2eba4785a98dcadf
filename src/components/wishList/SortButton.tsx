import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SORT_ORDERS, type SortOrder} from '../../rules/wishList/order';
import {ChoiceSheet, IconButton, type IconName} from '../base';

const ICONS: Record<SortOrder, IconName> = {
  newest: 'time-outline',
  price: 'pricetag-outline',
  desire: 'star-outline',
};

export function SortButton({
  order,
  onChange,
}: {
  order: SortOrder;
  onChange(order: SortOrder): void;
}) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const label = t('wishList.sort.label');
  return (
    <>
      <IconButton
        icon="swap-vertical-outline"
        size={22}
        label={label}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={label}
          options={SORT_ORDERS.map(value => ({
            value,
            icon: ICONS[value],
            label: t(`wishList.sort.${value}`),
          }))}
          value={order}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
