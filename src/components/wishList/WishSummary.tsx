import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {LocalDate} from '../../rules/calendar';
import {hoursDecided, hoursOfWork} from '../../rules/cost/hours';
import {isOpen, type Item, type Wage} from '../../rules/records';
import {useDisplay} from '../../styles';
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
  const stars = t('common.stars', {count: desire});
  const standing = t(`common.status.${status}`);
  return [name, format.money(price), stars, standing].join(', ');
}

/** The content of a row: the badge, and the words beside it. */
export function WishSummary({item, wage, today}: WishSummaryProps) {
  const format = useFormat();
  const {cramped} = useDisplay();
  const hours = isOpen(item)
    ? wage && hoursOfWork(item.price, wage)
    : hoursDecided([item], wage);
  const work = hours && (
    <Text variant="caption" color="secondary" style={styles.atEnd}>
      {format.hours(hours)}
    </Text>
  );
  return (
    <>
      <ItemBadge item={item} />
      <Stack fill gap="xs">
        <Row wrap align="baseline" style={styles.line}>
          <Text
            numberOfLines={3}
            style={cramped ? styles.nameAlone : styles.name}>
            {item.name}
          </Text>
          <Text style={!cramped && styles.atEnd}>
            {format.money(item.price)}
          </Text>
          {cramped && work}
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
          {!cramped && work}
        </Row>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: 22, rowGap: 2, alignContent: 'center'},
  name: {flexGrow: 1, flexBasis: '52%'},
  nameAlone: {width: '100%'},
  atEnd: {marginLeft: 'auto'},
});
