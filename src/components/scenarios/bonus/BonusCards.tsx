import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal, sum} from '../../../rules/money';
import type {BonusResult, RunOf} from '../../../rules/records';
import {Bar, Stack, Text, TitledCard, ValueRow} from '../../base';
import {SavingsBars} from '../../cost/SavingsCard';

export function GoalGainsCard({run}: {run: RunOf<'bonus'>}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <TitledCard
      icon="flag-outline"
      tint="pink"
      title={t('scenarios.bonus.goalsSooner')}>
      {run.inputs.shares.map(({goal, amount}) => {
        const gain = run.result.gains.find(({goalId}) => goalId === goal.id);
        const reached = sum([goal.saved, amount]);
        return (
          <Stack key={goal.id} gap="xs">
            <ValueRow
              label={goal.name}
              color={gain ? 'good' : 'secondary'}
              value={
                gain
                  ? t('scenarios.bonus.sooner', {days: format.days(gain.days)})
                  : t('common.cannotEstimate')
              }
            />
            <Bar
              whole={goal.target}
              parts={[
                {value: goal.saved, color: 'accentSoft'},
                {value: amount, color: 'accent'},
              ]}
            />
            <ValueRow
              quiet
              variant="caption"
              label={format.signed(amount)}
              value={
                reached.gte(goal.target)
                  ? t('scenarios.bonus.completes')
                  : `${format.money(reached)} / ${format.money(goal.target)}`
              }
            />
          </Stack>
        );
      })}
    </TitledCard>
  );
}

export function GrowthCard({result}: {result: BonusResult}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <TitledCard
      icon="trending-up-outline"
      tint="green"
      title={t('scenarios.bonus.growth')}
      note={t('cost.savings.rate', {
        rate: format.percent(result.annualReturn, 4),
      })}>
      <SavingsBars
        savings={result.growth.map(({years, value, gain}) => ({
          years,
          value: decimal(value),
          gain: decimal(gain),
        }))}
      />
    </TitledCard>
  );
}

export function TickedWishesCard({run}: {run: RunOf<'bonus'>}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <TitledCard
      icon="heart-outline"
      tint="amber"
      title={t('scenarios.bonus.wishes')}>
      {run.inputs.wishes.map(({id, name, price}) => (
        <ValueRow key={id} label={name} value={format.money(price)} />
      ))}
      <Text variant="caption" color="secondary">
        {t('scenarios.bonus.buysNothing')}
      </Text>
    </TitledCard>
  );
}
