import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {goalProgress, monthsToReach} from '../../rules/progress';
import type {Goal} from '../../rules/records';
import {AddCard, Button, EmptyState, TotalCard} from '../base';
import {ProgressCard} from './ProgressCard';

export function GoalTotal({goals}: {goals: readonly Goal[]}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {saved, gap, monthly} = goalProgress(goals);
  return (
    <TotalCard
      label={t('budgets.goal.savedSoFar')}
      amount={saved}
      notes={[
        t('budgets.goal.toGo', {amount: money(gap)}),
        t('budgets.goal.perMonth', {amount: money(monthly)}),
      ]}
    />
  );
}

function GoalCard({goal, onPress}: {goal: Goal; onPress(): void}) {
  const {t} = useTranslation();
  const {money, number, percent} = useFormat();
  const {target, saved, gap, share, monthly} = goalProgress([goal]);
  const months = monthsToReach(goal);
  const reached = gap.isZero();
  const pace = months
    ? t('budgets.goal.pace', {
        count: months,
        months: number(months),
        amount: money(monthly),
      })
    : t('budgets.goal.noPace');
  return (
    <ProgressCard
      name={goal.name}
      icon={reached ? 'checkmark' : 'flag-outline'}
      tint={reached ? 'green' : 'pink'}
      status={reached ? t('budgets.goal.reached') : pace}
      statusColor={reached ? 'good' : undefined}
      share={percent(share)}
      bar={{
        whole: target,
        parts: [{value: saved, color: reached ? 'chartGood' : 'accent'}],
      }}
      from={t('budgets.goal.savedAmount', {amount: money(saved)})}
      to={t('budgets.goal.targetAmount', {amount: money(target)})}
      onPress={onPress}
    />
  );
}

export interface GoalListProps {
  goals: readonly Goal[];
  /** Without an id, for a new goal. */
  onEditGoal(id?: string): void;
}

export function GoalList({goals, onEditGoal}: GoalListProps) {
  const {t} = useTranslation();
  if (goals.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        tint="pink"
        title={t('budgets.goal.emptyTitle')}
        message={t('budgets.goal.emptyMessage')}>
        <Button icon="add" label={t('budgets.goal.add')} onPress={onEditGoal} />
      </EmptyState>
    );
  }
  return (
    <>
      {goals.map(goal => (
        <GoalCard
          key={goal.id}
          goal={goal}
          onPress={() => onEditGoal(goal.id)}
        />
      ))}
      <AddCard label={t('budgets.goal.add')} onPress={onEditGoal} />
    </>
  );
}
