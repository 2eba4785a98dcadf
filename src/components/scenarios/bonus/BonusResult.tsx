import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {decimal, sum, ZERO, type Money} from '../../../rules/money';
import {Button, Notice, TitledCard} from '../../base';
import {Donut} from '../charts/Donut';
import {ResultPage, type ResultProps} from '../ResultPage';
import {GoalGainsCard, GrowthCard, TickedWishesCard} from './BonusCards';
import {bonusWorking} from './bonusWorking';

export interface ApplyProps {
  /** What Apply would add to the goals as they stand today. */
  pendingTotal: Money;
  onApply(): void;
}

type BonusResultProps = ResultProps<'bonus'> & ApplyProps;

function Apply({run, pendingTotal, onApply}: BonusResultProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {applied, result} = run;
  if (applied) {
    return (
      <Notice
        icon="checkmark-circle-outline"
        tint="green"
        message={t('scenarios.bonus.applied', {
          amount: format.money(applied.total),
          date: format.fullDate(applied.at),
        })}
      />
    );
  }
  const amount = format.money(pendingTotal);
  const nothing = pendingTotal === ZERO;
  return (
    <>
      {decimal(result.remaining).gte(0) && pendingTotal !== result.toGoals && (
        <Notice
          icon="information-circle-outline"
          tint="amber"
          message={t('scenarios.bonus.goalsChanged', {amount})}
        />
      )}
      <Button
        variant="good"
        disabled={nothing}
        accessibleName={t('scenarios.bonus.apply')}
        label={t('scenarios.bonus.apply') + (nothing ? '' : ` · ${amount}`)}
        onPress={onApply}
      />
    </>
  );
}

export function BonusResult(props: BonusResultProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {run} = props;
  const {inputs, result} = run;
  const remaining = decimal(result.remaining);
  const over = remaining.lt(0);
  const fits = remaining.isZero() ? 'exact' : 'left';
  const setAside = sum([result.toGoals, result.toSavings]);
  const hasShares = inputs.shares.length > 0;
  return (
    <ResultPage
      {...props}
      headline={{
        label: t(over ? 'scenarios.bonus.excess' : 'scenarios.bonus.remains'),
        amount: remaining.abs(),
        notes: [
          t('scenarios.bonus.ofBonus', {amount: format.money(inputs.amount)}),
          t('scenarios.bonus.plannedNote', {
            amount: format.money(setAside.plus(result.toWishes)),
          }),
        ],
      }}
      working={bonusWorking(run, t, format)}
      footer={hasShares && <Apply {...props} />}>
      <Notice
        icon={over ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        tint={over ? 'red' : 'green'}
        message={{
          i18nKey: `scenarios.bonus.verdict.${over ? 'over' : fits}`,
          values: {
            amount: format.money(remaining.abs()),
            share: format.percent(setAside.div(inputs.amount)),
          },
        }}
      />
      <TitledCard
        icon="pie-chart-outline"
        tint="indigo"
        title={t('scenarios.bonus.split')}>
        <Donut
          slices={[
            {
              label: t('scenarios.bonus.goals'),
              amount: result.toGoals,
              color: 'accent',
            },
            {
              label: t('scenarios.bonus.savings'),
              amount: result.toSavings,
              color: 'chartGood',
            },
            {
              label: t('scenarios.bonus.wishes'),
              amount: result.toWishes,
              color: 'star',
            },
            {
              label: t('scenarios.bonus.remains'),
              amount: result.remaining,
              color: 'chartNeutral',
            },
          ]}
        />
      </TitledCard>
      {hasShares && <GoalGainsCard run={run} />}
      {result.toSavings !== ZERO && <GrowthCard result={result} />}
      {inputs.wishes.length > 0 && <TickedWishesCard run={run} />}
    </ResultPage>
  );
}
