import type {Month} from '../../rules/calendar';
import type {Money} from '../../rules/money';
import {categorySaved} from '../events';
import {selectCategory} from '../selectors/finances';
import {settingsChanged} from '../slices/settings';
import type {AppThunk} from '../types';

export interface SpentFigure {
  categoryId: string;
  spent?: Money;
}

export const enterSpending =
  (month: Month, figures: readonly SpentFigure[]): AppThunk =>
  (dispatch, getState) => {
    for (const {categoryId, spent} of figures) {
      const category = selectCategory(getState(), categoryId);
      if (category) {
        dispatch(categorySaved({category, month, spent}));
      }
    }
    dispatch(settingsChanged({spendingPromptSeenFor: month}));
  };
