import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SORT_ORDERS, type SortOrder} from '../../rules/wishList/order';
import {
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  type IconName,
} from '../base';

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
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={label}>
            <ListGroup>
              {SORT_ORDERS.map(option => (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === order}
                  icon={ICONS[option]}
                  label={t(`wishList.sort.${option}`)}
                  trailing={
                    option === order && <Icon name="checkmark" color="link" />
                  }
                  onPress={() => {
                    setChoosing(false);
                    onChange(option);
                  }}
                />
              ))}
            </ListGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}
