import {createReducer} from '@reduxjs/toolkit';
import {categoryDeleted, categorySaved} from '../events';
import {upsert, without} from '../lists';
import {freshData} from '../userData';

export const categoriesReducer = createReducer(freshData.categories, builder =>
  builder
    .addCase(categorySaved, (categories, {payload}) =>
      upsert(categories, payload.category),
    )
    .addCase(categoryDeleted, (categories, {payload}) =>
      without(categories, payload.id),
    ),
);
