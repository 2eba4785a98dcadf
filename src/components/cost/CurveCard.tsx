import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {plusDays} from '../../rules/calendar';
import type {Curve} from '../../rules/cost/curve';
import {space, useDisplay} from '../../styles';
import {Button, Row, Stack, Text, ValueRow} from '../base';
import {BalanceChart, LineKey} from './BalanceChart';
import {CostCard} from './CostCard';
import {CurveMarks} from './CurveMarks';
import {DayStepper} from './DayStepper';
import {type CurveInputs, NoCurveCard, CURVE_LOOK} from './NoCurveCard';

const LINES = {
  ifBought: {color: 'accent', filled: true},
  ifNot: {color: 'chartNeutral', dash: '4 4', thin: true},
} as const;
const GRAB_DAYS = 2;

interface CurveCardProps extends CurveInputs {
  curve: Curve | undefined;
  onMovePurchase(day: number): void;
}

export function CurveCard({
  curve,
  onMovePurchase,
  onUpdateBalance,
  onProfile,
}: CurveCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [readDay, setReadDay] = useState(0);
  const holdingMarker = useRef(false);
  const {cramped} = useDisplay();
  const point = curve?.points[readDay];
  if (!curve || !point || curve.stale) {
    return (
      <NoCurveCard
        stale={curve}
        onUpdateBalance={onUpdateBalance}
        onProfile={onProfile}
      />
    );
  }

  const {
    flow,
    start,
    points,
    paydays,
    paymentDays: [purchaseDay = 0],
    daysBelowZero,
  } = curve;
  const readDate = format.day(plusDays(start, readDay), start);
  const lowest = t('cost.curve.lowest', {amount: format.money(curve.lowest)});

  function drag(day: number, first: boolean) {
    if (first) {
      holdingMarker.current = Math.abs(day - purchaseDay) <= GRAB_DAYS;
    } else if (holdingMarker.current && day !== readDay) {
      onMovePurchase(day);
    }
    setReadDay(day);
  }

  const working = () => [
    {
      label: t('cost.curve.working', {date: readDate}),
      sum: `${format.money(flow.balance)} − ${format.money(point.ifNot.minus(point.ifBought))} − ${format.money(flow.monthlyOut)} × ${readDay} ÷ 30 + ${format.money(flow.monthlyIncome)} × ${paydays.filter(day => day <= readDay).length} = ${format.money(point.ifBought)}`,
    },
  ];

  const readings = (['ifBought', 'ifNot'] as const).map(line => (
    <Row key={line}>
      <LineKey {...LINES[line]} />
      <Stack fill>
        <ValueRow
          variant="small"
          label={t(`cost.curve.${line}`)}
          value={format.money(point[line])}
          color={point[line].lt(0) ? 'over' : 'text'}
        />
      </Stack>
    </Row>
  ));

  return (
    <CostCard
      {...CURVE_LOOK}
      title={t('cost.curve.title')}
      note={
        flow.balanceOn === start
          ? t('cost.curve.fromToday')
          : t('cost.curve.from', {date: format.day(flow.balanceOn, start)})
      }
      working={working}
      input={{label: t('cost.curve.input'), onPress: onProfile}}>
      <BalanceChart
        start={start}
        label={t('cost.curve.summary', {
          lowest,
          days: format.days(daysBelowZero.length),
        })}
        lines={(['ifNot', 'ifBought'] as const).map(line => ({
          ...LINES[line],
          values: points.map(each => each[line]),
        }))}
        redDays={daysBelowZero}
        renderMarks={scale => (
          <CurveMarks curve={curve} readDay={readDay} scale={scale} />
        )}
        onDrag={drag}
      />
      <DayStepper
        day={readDay}
        onChange={setReadDay}
        earlierLabel={t('cost.curve.previousDay')}
        laterLabel={t('cost.curve.nextDay')}>
        <Text
          variant="caption"
          weight="medium"
          color="secondary"
          align="center">
          {readDate}
        </Text>
        {!cramped && readings}
      </DayStepper>
      {cramped && (
        <Stack accessible gap="xs" aria-live="polite">
          {readings}
        </Stack>
      )}
      <Row spread wrap style={styles.foot}>
        <Text
          variant="small"
          weight="medium"
          color={daysBelowZero.length > 0 ? 'over' : 'secondary'}>
          {lowest}
        </Text>
        <Button
          variant="link"
          label={t('cost.curve.update')}
          onPress={onUpdateBalance}
        />
      </Row>
    </CostCard>
  );
}

const styles = StyleSheet.create({
  foot: {marginVertical: -space.sm, rowGap: 0},
});
