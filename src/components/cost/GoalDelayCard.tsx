import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {goalGap} from '../../rules/cost/goals';
import type {Simulation} from '../../rules/cost/simulation';
import {smaller} from '../../rules/money';
import {Bar, Stack, ValueRow} from '../base';
import {CostCard, CostPrompt} from './CostCard';

export function GoalDelayCard({
  cost: {goals, total},
  onEdit,
}: {
  cost: Simulation;
  onEdit(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const heading = {
    icon: 'flag-outline',
    tint: 'pink',
    title: t('cost.goals.title'),
  } as const;
  const unknown = t('common.cannotEstimate');
  if (goals.length === 0) {
    return (
      <CostPrompt
        {...heading}
        message={t('cost.goals.prompt')}
        input={{label: t('cost.goals.add'), onPress: onEdit}}
      />
    );
  }
  const working = () =>
    goals.map(({goal, days}) => ({
      label: t('cost.goals.working', {name: goal.name}),
      sum:
        days === undefined
          ? t('cost.goals.noContribution')
          : `${format.money(total)} × 30 ÷ ${format.money(goal.monthlyContribution)} = ${format.days(days)}`,
    }));
  return (
    <CostCard
      {...heading}
      working={working}
      input={{label: t('cost.goals.input'), onPress: onEdit}}>
      {goals.map(({goal, days}) => (
        <Stack key={goal.id} accessible>
          <ValueRow
            label={goal.name}
            value={
              days === undefined
                ? unknown
                : t('cost.goals.later', {days: format.days(days)})
            }
            color={days === undefined ? 'secondary' : 'text'}
          />
          <Bar
            whole={goal.target}
            parts={[
              {value: goal.saved, color: 'accentSoft'},
              {value: smaller(total, goalGap(goal)), color: 'star'},
            ]}
          />
        </Stack>
      ))}
    </CostCard>
  );
}
