import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {decimal, money, sum, type Money} from '../../rules/money';
import type {ScenarioRun} from '../../rules/records';
import type {Format} from '../../utils/format';
import {IconBadge, Row, Stack, Text, TouchableCard} from '../base';
import {ComparedBars, type ComparedAmount} from './ComparedBars';
import {Lock} from './ScenarioCard';
import {SCENARIO_LOOKS} from './scenarioLooks';

function headlinePair(
  {type, result}: ScenarioRun,
  t: TFunction,
  format: Format,
): [ComparedAmount, ComparedAmount] {
  const side = (label: string, amount: Money, hours?: string) => ({
    label,
    amount,
    value: hours
      ? `${format.money(amount)} · ${format.hours(decimal(hours))}`
      : format.money(amount),
  });
  switch (type) {
    case 'bonus':
      return [
        side(
          t('scenarios.bonus.setAside'),
          money(sum([result.toGoals, result.toSavings])),
        ),
        side(t('scenarios.bonus.remains'), result.remaining),
      ];
    case 'cart': {
      const {everything, top} = result;
      return [
        side(
          t('scenarios.cart.everything'),
          everything.total,
          everything.hours,
        ),
        side(t('scenarios.cart.top'), top.total, top.hours),
      ];
    }
    case 'phone':
      return [
        side(t('scenarios.phone.currentYearly'), result.currentYearly),
        side(t('scenarios.phone.newYearly'), result.newYearly),
      ];
    case 'move':
      return [
        side(t('scenarios.move.left.before'), result.before.disposable),
        side(t('scenarios.move.left.after'), result.after.disposable),
      ];
    case 'car':
      return [
        side(t('scenarios.car.monthlyCash'), result.monthlyCash),
        side(t('scenarios.car.monthlyCost'), result.monthlyCost, result.hours),
      ];
  }
}

interface SavedRunCardProps {
  run: ScenarioRun;
  locked: boolean;
  onPress(): void;
}

export function SavedRunCard({run, locked, onPress}: SavedRunCardProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const name = run.name ?? t(`scenarios.${run.type}.title`);
  const date = format.fullDate(run.workedOutAt);
  const pair = headlinePair(run, t, format);
  return (
    <TouchableCard
      testID={`run-${run.id}`}
      label={`${name}, ${date}`}
      accessibilityHint={[
        ...(locked ? [t('scenarios.locked')] : []),
        ...pair.map(({label, value}) => `${label} ${value}`),
      ].join('. ')}
      onPress={onPress}>
      <Row>
        <IconBadge {...SCENARIO_LOOKS[run.type]} size={36} />
        <Stack fill gap="none">
          <Text variant="label" weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {date}
          </Text>
        </Stack>
        {locked && <Lock />}
      </Row>
      <ComparedBars pair={pair} />
    </TouchableCard>
  );
}
