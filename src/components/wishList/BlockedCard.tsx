import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCountUp} from '../../hooks/useCountUp';
import {useFormat} from '../../hooks/useFormat';
import type {Decimal, Money} from '../../rules/money';
import {layout} from '../../styles';
import {BandCard, Divider, Figure, Row, Stack, Text} from '../base';

interface BlockedCardProps {
  total: Money;
  count: number;
  hours?: Decimal;
  allTime: Money;
  inView: boolean;
}

function RisingTotal({
  total,
  inView,
}: Pick<BlockedCardProps, 'total' | 'inView'>) {
  const format = useFormat();
  return (
    <Figure color="onBand" testID="blocked-total">
      {format.money(useCountUp(total, inView))}
    </Figure>
  );
}

export function BlockedCard({
  total,
  count,
  hours,
  allTime,
  inView,
}: BlockedCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <BandCard accessible>
      <Stack gap="none">
        <Row spread wrap style={styles.line}>
          <Text variant="overline" color="onBand" style={layout.shrink}>
            {t('wishList.blockedThisMonth')}
          </Text>
          {allTime !== total && (
            <Text variant="caption" color="onBand" style={layout.shrink}>
              {t('wishList.allTime', {amount: format.money(allTime)})}
            </Text>
          )}
        </Row>
        <RisingTotal total={total} inView={inView} />
      </Stack>
      <Divider onBand />
      <Row spread wrap style={styles.line}>
        <Text variant="small" color="onBand" style={layout.shrink}>
          {count > 0
            ? t('wishList.givenUp', {count, number: format.number(count)})
            : t('wishList.noneGivenUp')}
        </Text>
        {hours && (
          <Text variant="small" color="onBand" style={layout.shrink}>
            {t('wishList.ofWork', {hours: format.hours(hours)})}
          </Text>
        )}
      </Row>
    </BandCard>
  );
}

const styles = StyleSheet.create({line: {rowGap: 0}});
