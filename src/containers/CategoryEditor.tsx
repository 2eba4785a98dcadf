import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CategorySheet} from '../components/budgets/CategorySheet';
import {useConfirmDelete} from '../hooks/useConfirmDelete';
import {useSpentFigures} from '../hooks/useSpentFigures';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {Category} from '../rules/records';
import {categoryDeleted, categorySaved} from '../store/events';
import {without} from '../store/lists';
import {newId} from '../store/newId';
import {selectCategories, selectCategory} from '../store/selectors/finances';
import {selectThisMonth} from '../store/selectors/session';

interface CategoryEditorProps {
  categoryId?: string;
  onClose(): void;
  onSaved?(id: string): void;
}

export function CategoryEditor({
  categoryId,
  onClose,
  onSaved,
}: CategoryEditorProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDelete = useConfirmDelete();
  const [id] = useState(categoryId ?? newId);
  const category = useAppSelector(state => selectCategory(state, categoryId));
  const categories = useAppSelector(selectCategories);
  const others = useMemo(() => without(categories, id), [categories, id]);
  const thisMonth = useAppSelector(selectThisMonth);
  const {month, spentIn} = useSpentFigures();

  async function remove({name}: Category) {
    if (await confirmDelete(name, t('budgets.category.deleteMessage'))) {
      dispatch(categoryDeleted({id, month: thisMonth}));
      onClose();
    }
  }

  return (
    <CategorySheet
      category={category}
      spent={spentIn(id)}
      others={others}
      onSave={({spent, ...fields}) => {
        dispatch(categorySaved({category: {id, ...fields}, month, spent}));
        onSaved?.(id);
        onClose();
      }}
      onDelete={category && (() => remove(category))}
      onClose={onClose}
    />
  );
}
