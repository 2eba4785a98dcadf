import {useTranslation} from 'react-i18next';
import {Screen} from '../components/base';
import {BandTabs} from '../components/budgets/BandTabs';
import {
  BudgetList,
  BudgetTotal,
  type BudgetListProps,
} from '../components/budgets/BudgetList';
import {
  GoalList,
  GoalTotal,
  type GoalListProps,
} from '../components/budgets/GoalList';

const SECTIONS = ['budgets', 'goals'] as const;
type Section = (typeof SECTIONS)[number];

interface BudgetsScreenProps extends BudgetListProps, GoalListProps {
  section: Section;
  onSection(section: Section): void;
  onBack(): void;
}

export function BudgetsScreen({
  section,
  onSection,
  onBack,
  goals,
  onEditGoal,
  ...budgetList
}: BudgetsScreenProps) {
  const {t} = useTranslation();
  const {budgets} = budgetList;
  const hero = (
    <>
      <BandTabs
        tabs={SECTIONS.map(value => ({
          value,
          label: t(`budgets.tabs.${value}`),
        }))}
        value={section}
        onChange={onSection}
      />
      {section === 'budgets'
        ? budgets.length > 0 && <BudgetTotal budgets={budgets} />
        : goals.length > 0 && <GoalTotal goals={goals} />}
    </>
  );
  return (
    <Screen title={t('common.sections.Budgets')} onBack={onBack} hero={hero}>
      {section === 'budgets' ? (
        <BudgetList {...budgetList} />
      ) : (
        <GoalList goals={goals} onEditGoal={onEditGoal} />
      )}
    </Screen>
  );
}
