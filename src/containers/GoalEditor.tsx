import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GoalSheet} from '../components/budgets/GoalSheet';
import {useConfirmDelete} from '../hooks/useConfirmDelete';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {Goal} from '../rules/records';
import {newId} from '../store/newId';
import {selectGoals} from '../store/selectors/finances';
import {goalDeleted, goalSaved} from '../store/slices/goals';

export function GoalEditor({
  goalId,
  onClose,
}: {
  goalId?: string;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDelete = useConfirmDelete();
  const [id] = useState(goalId ?? newId);
  const goal = useAppSelector(selectGoals).find(saved => saved.id === goalId);

  async function remove({name}: Goal) {
    if (await confirmDelete(name, t('budgets.goal.deleteMessage'))) {
      dispatch(goalDeleted(id));
      onClose();
    }
  }

  return (
    <GoalSheet
      goal={goal}
      onSave={draft => {
        dispatch(goalSaved({id, ...draft}));
        onClose();
      }}
      onDelete={goal && (() => remove(goal))}
      onClose={onClose}
    />
  );
}
