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

function Fact({label, value}: {label: string; value?: string}) {
  return (
    <Row spread wrap style={styles.fact}>
      <Text variant="small" color="onBand" style={layout.shrink}>
        {label}
      </Text>
      {value ? (
        <Text variant="small" color="onBand" style={layout.shrink}>
          {value}
        </Text>
      ) : null}
    </Row>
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
        <Text variant="overline" color="onBand">
          {t('wishList.blockedThisMonth')}
        </Text>
        <RisingTotal total={total} inView={inView} />
      </Stack>
      <Divider onBand />
      <Stack gap="xs">
        <Fact
          label={
            count > 0
              ? t('wishList.givenUp', {count, number: format.number(count)})
              : t('wishList.noneGivenUp')
          }
          value={hours && t('wishList.ofWork', {hours: format.hours(hours)})}
        />
        {allTime !== total && (
          <Fact label={t('wishList.allTime')} value={format.money(allTime)} />
        )}
      </Stack>
    </BandCard>
  );
}

const styles = StyleSheet.create({fact: {rowGap: 0}});
