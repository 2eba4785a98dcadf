import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {Month} from '../../rules/calendar';
import type {Budget} from '../../rules/cost/squeeze';
import {budgetProgress} from '../../rules/progress';
import {
  AddCard,
  Button,
  EmptyState,
  Notice,
  Row,
  Text,
  TotalCard,
} from '../base';
import {ProgressCard} from './ProgressCard';

export function BudgetTotal({budgets}: {budgets: readonly Budget[]}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {limit, spent, left, over} = budgetProgress(budgets);
  return (
    <TotalCard
      label={t(
        over.isZero()
          ? 'budgets.category.leftThisMonth'
          : 'budgets.category.overThisMonth',
      )}
      amount={over.isZero() ? left : over}
      notes={[
        t('budgets.category.spentAmount', {amount: money(spent)}),
        t('budgets.category.limitAmount', {amount: money(limit)}),
      ]}
    />
  );
}

function BudgetCard({budget, onPress}: {budget: Budget; onPress(): void}) {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {name, icon, tint} = budget.category;
  const {limit, spent, within, left, over} = budgetProgress([budget]);
  return (
    <ProgressCard
      name={name}
      icon={`${icon}-outline`}
      tint={tint}
      status={
        over.isZero()
          ? t('budgets.category.leftAmount', {amount: money(left)})
          : t('budgets.category.overAmount', {amount: money(over)})
      }
      statusColor={over.isZero() ? undefined : 'over'}
      bar={{
        whole: limit,
        parts: [
          {value: within, color: 'accent'},
          {value: over, color: 'chartOver'},
        ],
      }}
      from={t('budgets.category.spentAmount', {amount: money(spent)})}
      to={t('budgets.category.limitAmount', {amount: money(limit)})}
      onPress={onPress}
    />
  );
}

export interface BudgetListProps {
  month: Month;
  budgets: readonly Budget[];
  spendingEntered: boolean;
  /** Without an id, for a new category. */
  onEditCategory(id?: string): void;
  onUpdateSpending(): void;
}

export function BudgetList({
  month,
  budgets,
  spendingEntered,
  onEditCategory,
  onUpdateSpending,
}: BudgetListProps) {
  const {t} = useTranslation();
  const format = useFormat();
  if (budgets.length === 0) {
    return (
      <EmptyState
        icon="pie-chart-outline"
        title={t('budgets.category.emptyTitle')}
        message={t('budgets.category.emptyMessage')}>
        <Button
          icon="add"
          label={t('budgets.category.add')}
          onPress={onEditCategory}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Row spread wrap>
        <Text variant="cardTitle" role="heading">
          {format.month(month)}
        </Text>
        <Button
          small
          variant={spendingEntered ? 'soft' : 'primary'}
          label={t('budgets.spending.update')}
          onPress={onUpdateSpending}
        />
      </Row>
      {!spendingEntered && (
        <Notice
          icon="calendar-outline"
          tint="amber"
          message={t('budgets.spending.none')}
        />
      )}
      {budgets.map(budget => (
        <BudgetCard
          key={budget.category.id}
          budget={budget}
          onPress={() => onEditCategory(budget.category.id)}
        />
      ))}
      <AddCard label={t('budgets.category.add')} onPress={onEditCategory} />
    </>
  );
}
