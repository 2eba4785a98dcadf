import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {LocalDate} from '../../rules/calendar';
import {hoursDecided, hoursOfWork} from '../../rules/cost/hours';
import {isOpen, type Item, type Wage} from '../../rules/records';
import {layout} from '../../styles';
import {Row, Stack, Stars, Text} from '../base';
import {Countdown} from '../items/Countdown';
import {ItemBadge} from '../items/ItemBadge';

export interface WishSummaryProps {
  item: Item;
  wage?: Wage;
  today: LocalDate;
}

/** The accessible name of a control that shows a WishSummary. */
export function useWishLabel({name, price, desire, status}: Item): string {
  const {t} = useTranslation();
  const format = useFormat();
  return [
    name,
    format.money(price),
    t('common.stars', {count: desire}),
    t(`common.status.${status}`),
  ].join(', ');
}

export function WishSummary({item, wage, today}: WishSummaryProps) {
  const format = useFormat();
  const hours = isOpen(item)
    ? wage && hoursOfWork(item.price, wage)
    : hoursDecided([item], wage);
  return (
    <Row fill gap="md">
      <ItemBadge item={item} />
      <Stack fill gap="xs">
        <Row spread wrap align="flex-start" style={styles.line}>
          <Text numberOfLines={3} style={styles.name}>
            {item.name}
          </Text>
          <Text style={layout.shrink}>{format.money(item.price)}</Text>
        </Row>
        <Row wrap style={styles.line}>
          <Stars value={item.desire} />
          {isOpen(item) ? (
            <Countdown item={item} />
          ) : (
            <Text variant="caption" color="secondary">
              {format.day(item.decidedOn, today)}
            </Text>
          )}
          {hours && (
            <Text variant="caption" color="secondary" style={styles.hours}>
              {format.hours(hours)}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: 22, rowGap: 2, alignContent: 'center'},
  name: {flexGrow: 1, flexBasis: '52%'},
  hours: {marginLeft: 'auto'},
});
