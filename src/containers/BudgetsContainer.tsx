import {useState} from 'react';
import {useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {BudgetsScreen} from '../screens/BudgetsScreen';
import {
  selectBudgets,
  selectExpensesIn,
  selectGoals,
} from '../store/selectors/finances';
import {selectThisMonth} from '../store/selectors/session';
import {CategoryEditor} from './CategoryEditor';
import {GoalEditor} from './GoalEditor';
import {SpendingEditor} from './SpendingEditor';

interface Editor {
  of: 'category' | 'goal' | 'spending';
  id?: string;
}

export function BudgetsContainer({
  navigation,
  route: {params},
}: StackProps<'Budgets'>) {
  const month = useAppSelector(selectThisMonth);
  const budgets = useAppSelector(selectBudgets);
  const goals = useAppSelector(selectGoals);
  const spendingEntered = useAppSelector(
    state => selectExpensesIn(state, month).length > 0,
  );
  const [section, setSection] = useState(params?.section ?? 'budgets');
  const [editor, setEditor] = useState<Editor | undefined>(
    params?.categoryId ? {of: 'category', id: params.categoryId} : undefined,
  );
  const closeEditor = () => setEditor(undefined);

  return (
    <>
      <BudgetsScreen
        section={section}
        month={month}
        budgets={budgets}
        spendingEntered={spendingEntered}
        goals={goals}
        onSection={setSection}
        onEditCategory={id => setEditor({of: 'category', id})}
        onUpdateSpending={() => setEditor({of: 'spending'})}
        onEditGoal={id => setEditor({of: 'goal', id})}
        onBack={navigation.goBack}
      />
      {editor?.of === 'category' && (
        <CategoryEditor categoryId={editor.id} onClose={closeEditor} />
      )}
      {editor?.of === 'spending' && <SpendingEditor onClose={closeEditor} />}
      {editor?.of === 'goal' && (
        <GoalEditor goalId={editor.id} onClose={closeEditor} />
      )}
    </>
  );
}
